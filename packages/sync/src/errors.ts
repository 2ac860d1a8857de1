/** A write failed even after the caches were dropped. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The records were stored by a later release of the app. They have not been touched. */
export class NewerStoreError extends Error {
  override name = 'NewerStoreError';
}

export class LogbookClosedError extends Error {
  override name = 'LogbookClosedError';
}
