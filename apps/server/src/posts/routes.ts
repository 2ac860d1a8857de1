import type { Subject } from '../services';

export const postRoutes: Subject = () => {};
