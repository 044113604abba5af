import { network } from './tabletNetwork';

/** Stands in for expo-file-system and expo-secure-store, by their documented behaviour. */
export const disk = {
  documents: 'file:///container-1/Documents',
  /** By address. */
  files: new Map(),
  secrets: new Map(),
  failsHalfway: false,
  freeBytes: Infinity,

  /** What iOS does when the app is updated. */
  moveDocuments(to) {
    disk.files = new Map(
      [...disk.files].map(([uri, bytes]) => [uri.replace(disk.documents, to), bytes]),
    );
    disk.documents = to;
  },
};

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class File {
  static async downloadFileAsync(url, target, options) {
    const { data } = await network.routes[`GET ${url.split('/api')[1]}`](options);
    target.write(new Uint8Array(data));
    options.onProgress({ bytesWritten: data.byteLength, totalBytes: data.byteLength });
  }

  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  write(bytes) {
    disk.files.set(this.uri, disk.failsHalfway ? bytes.slice(0, 1) : bytes);
    if (disk.failsHalfway) throw new Error('No space left');
  }

  async copy(target, { overwrite = false } = {}) {
    if (!this.exists || (target.exists && !overwrite)) throw new Error('Cannot copy');
    target.write(disk.files.get(this.uri));
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }
}

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  delete() {
    for (const file of this.list()) file.delete();
  }

  list() {
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    cache: new Directory('file:///cache'),
    get availableDiskSpace() {
      return disk.freeBytes;
    },
    get document() {
      return new Directory(disk.documents);
    },
  },
};

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  return key;
}

export const secureStore = {
  getItemAsync: async (key) => disk.secrets.get(checked(key)) ?? null,
  setItemAsync: async (key, value) => void disk.secrets.set(checked(key), value),
  deleteItemAsync: async (key) => void disk.secrets.delete(checked(key)),
};
