import type { Subject } from '../services';

export const groupRoutes: Subject = () => {};
