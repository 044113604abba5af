export const filePart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
