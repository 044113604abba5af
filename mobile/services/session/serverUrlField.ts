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
