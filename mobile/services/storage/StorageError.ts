export class StorageError extends Error {
  override name = 'StorageError';

  constructor(
    readonly code: 'device-storage-failed' | 'device-storage-unreadable' | 'app-too-old',
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}
