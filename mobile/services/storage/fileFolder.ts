import { Directory, File, Paths } from 'expo-file-system';
import { downloadToFile } from '../api/downloadToFile';
import type { FileFolder } from './types';

export function fileFolder(path: string): FileFolder {
  const folder = () => new Directory(Paths.document, path);
  const fileAt = (name: string) => new File(folder(), name);
  /** Left out of `names`, so that clearing up never takes a file that is being written. */
  const filling = new Set<string>();

  /** A write can stop halfway, so a file gets its name only once it is whole. */
  async function place(name: string, fill: (partial: File) => Promise<void>) {
    folder().create({ intermediates: true, idempotent: true });
    const partialName = `${name}.partial`;
    filling.add(partialName);
    try {
      const partial = fileAt(partialName);
      await fill(partial);
      await partial.move(fileAt(name), { overwrite: true });
    } finally {
      filling.delete(partialName);
    }
  }

  return {
    names: async () =>
      folder().exists
        ? folder()
            .list()
            .map((file) => file.name)
            .filter((name) => !filling.has(name))
        : [],
    uriOf: async (name) => (fileAt(name).exists ? fileAt(name).uri : undefined),
    download: (name, remote) => place(name, (partial) => downloadToFile(remote, partial)),
    copyIn: (name, sourceUri) =>
      place(name, (partial) => new File(sourceUri).copy(partial, { overwrite: true })),
    async remove(name) {
      if (fileAt(name).exists) fileAt(name).delete();
    },
  };
}
