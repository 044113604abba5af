import type { FileToSend } from './files';

/** React Native's FormData streams a file from its address, in place of a Blob. */
export const filePart = async ({ uri, mimeType }: FileToSend): Promise<Blob> =>
  ({ uri, name: 'file', type: mimeType }) as unknown as Blob;
