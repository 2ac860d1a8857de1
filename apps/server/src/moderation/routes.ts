import type { Subject } from '../services';

export const moderationRoutes: Subject = () => {};
