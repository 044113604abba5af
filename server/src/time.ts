export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Now, or that many milliseconds from now, as the database stores times. */
export const timestamp = (offsetMs = 0): string => new Date(Date.now() + offsetMs).toISOString();

/** Now, without the colons that some file systems refuse. */
export const fileTimestamp = (): string => timestamp().replaceAll(':', '');
