import type { Feature } from '@/navigation/routes';
import { PlannerScreen } from './PlannerScreen';
import { TaskFormScreen } from './TaskFormScreen';

export const plannerFeature: Feature = {
  screens: { Planner: PlannerScreen, TaskForm: TaskFormScreen },
  tiles: [{ screen: 'Planner', label: 'planner.title', icon: 'calendar-check', color: '#FFD54F' }],
};
