export type * from './logbook';
