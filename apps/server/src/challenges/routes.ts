import type { Subject } from '../services';

export const challengeRoutes: Subject = () => {};
