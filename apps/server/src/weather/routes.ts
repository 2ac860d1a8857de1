import type { Subject } from '../services';

export const weatherRoutes: Subject = () => {};
