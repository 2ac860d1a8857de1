import type { Subject } from '../services';

export const recommendationRoutes: Subject = () => {};
