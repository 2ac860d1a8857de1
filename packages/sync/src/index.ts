export { LogbookClosedError, NewerStoreError, StorageFullError } from './errors';
export type * from './logbook';
export { openLogbook } from './openLogbook';
export type * from './ports';
export { wipeLogbook } from './store/accountStorage';
export { keepOnlyUnsent } from './store/keepOnlyUnsent';
