import type { Subject } from '../services';

export const placeRoutes: Subject = () => {};
