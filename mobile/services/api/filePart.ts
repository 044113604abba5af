/** React Native's FormData streams a file from its address, in place of a Blob. */
export const filePart = async (uri: string, type: string): Promise<Blob> =>
  ({ uri, name: 'file', type }) as unknown as Blob;
