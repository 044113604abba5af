/** Where everything is kept. The replica names its own records, inside a member's scope. */
export const KEPT_UNDER = {
  /** In the keychain. */
  session: 'session.1',
  device: {
    language: 'preferences/language',
    serverUrl: 'preferences/serverUrl',
    crashReports: 'crashReports',
    /** By member id, the name of that member's scope. */
    scopes: 'scopes',
  },
  member: {
    queries: 'queries',
    remembered: 'remembered',
    /** Records, and a folder of files. */
    uploads: 'uploads',
    /** A folder of files. */
    images: 'images',
  },
} as const;

export type RememberedName = 'canvas' | `${'draft' | 'camera'}/${string}`;
