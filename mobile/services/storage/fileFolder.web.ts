import { downloadBytes } from '../api/downloadBytes.web';
import { database, startingWith } from './database.web';
import type { FileFolder } from './types';

export function fileFolder(path: string): FileFolder {
  const prefix = `${path}/`;
  const objectUrls = new Map<string, string>();

  async function write(name: string, bytes: ArrayBuffer) {
    await (await database()).put('files', bytes, prefix + name);
  }

  return {
    async names() {
      const keys = await (await database()).getAllKeys('files', startingWith(prefix));
      return keys.map((key) => key.slice(prefix.length));
    },
    async uriOf(name) {
      if (!objectUrls.has(name)) {
        const bytes = await (await database()).get('files', prefix + name);
        if (bytes) objectUrls.set(name, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrls.get(name);
    },
    download: async (name, remote) => write(name, await downloadBytes(remote)),
    copyIn: async (name, sourceUri) => write(name, await (await fetch(sourceUri)).arrayBuffer()),
    async remove(name) {
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
      await (await database()).delete('files', prefix + name);
    },
  };
}
