import type { PickedFile } from './files';

/** React Native's FormData streams a file from its address, in place of a Blob. */
export const filePart = async ({ uri, name, mimeType }: PickedFile): Promise<Blob> =>
  ({ uri, name, type: mimeType }) as unknown as Blob;
