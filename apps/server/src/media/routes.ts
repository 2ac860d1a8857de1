import type { Subject } from '../services';

export const mediaRoutes: Subject = () => {};
