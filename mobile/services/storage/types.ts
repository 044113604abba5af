import type { RemoteFile } from '../api/files';

/** A key and its text. Null stands for no value, so writing it removes the key. */
export type Entry = readonly [key: string, value: string | null];

export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  read(keys: readonly string[]): Promise<Entry[]>;
  readAll(prefix: string): Promise<Entry[]>;
  /** All or nothing. Resolves false, having written nothing, if another tab changed `expected`. */
  write(entries: readonly Entry[], expected?: Entry): Promise<boolean>;
}

/** Files are known by folder and name, never by address: iOS moves the app's folder on update. */
export interface FileFolder {
  names(): Promise<string[]>;
  uriOf(name: string): Promise<string | undefined>;
  download(name: string, remote: RemoteFile): Promise<void>;
  copyIn(name: string, sourceUri: string): Promise<void>;
  remove(name: string): Promise<void>;
}
