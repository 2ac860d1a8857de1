import type { Subject } from '../services';

export const comparisonRoutes: Subject = () => {};
