import * as v from 'valibot';

/** A server's address as people type or paste it. Without a scheme it is HTTPS. */
export const serverUrlField = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.toLowerCase(),
  v.transform((typed) => (typed.includes('://') ? typed : `https://${typed}`)),
  v.regex(/^https?:\/\/(\[[\da-f:]+\]|[\w.-]+)(:\d{1,5})?(\/\S*)?$/, 'not-a-server-address'),
  // The app is served from the root, so a path is just the page that it was copied from.
  v.transform((url) => url.split('/', 3).join('/')),
);

const PRIVATE_IP = /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME = /^[\w-]+$|\.local$/;

function isSafe(url: string): boolean {
  const host = /^http:\/\/([^:]+)/.exec(url)?.[1];
  return host === undefined || PRIVATE_IP.test(host) || LOCAL_NAME.test(host);
}

/** A tablet sends a password unencrypted only inside an office network. */
export const typedServerUrlField = v.pipe(serverUrlField, v.check(isSafe, 'needs-https'));
