import type { PickedFile } from './files';

export const filePart = async ({ uri }: PickedFile): Promise<Blob> => (await fetch(uri)).blob();
