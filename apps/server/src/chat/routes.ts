import type { Subject } from '../services';

export const chatRoutes: Subject = () => {};
