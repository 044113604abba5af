import type { FileToSend } from './files';

export const filePart = async ({ uri }: FileToSend): Promise<Blob> => (await fetch(uri)).blob();
