import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Crop, Plot } from '@farm/domain/logbook/records';
import type { IconName } from './icons';
import type { Tone } from './theme';

export interface Look {
  icon: IconName;
  color: string;
  tint: string;
}

export const TYPE_LOOKS: Record<InterventionType, Look> = {
  sowing: { icon: 'seed', color: '#2E7D32', tint: '#E5F5E6' },
  harvest: { icon: 'basket', color: '#C25400', tint: '#FFEEDD' },
  watering: { icon: 'watering-can', color: '#1565C0', tint: '#E2F0FF' },
  fertilising: { icon: 'sack', color: '#795548', tint: '#F3EAE3' },
  treatment: { icon: 'spray', color: '#7B3FB5', tint: '#F2E9FB' },
  upkeep: { icon: 'shovel', color: '#007A6D', tint: '#DFF7F3' },
};

export const NOTE_LOOK: Look = { icon: 'camera', color: '#4A4958', tint: '#EEEDF3' };

export const PLOT_LOOKS: Record<Plot['type'], Look> = {
  field: { icon: 'barley', color: '#8A6500', tint: '#FFF5D1' },
  greenhouse: { icon: 'greenhouse', color: '#007A6D', tint: '#DFF7F3' },
  garden_bed: { icon: 'sprout', color: '#2E7D32', tint: '#E5F5E6' },
  orchard: { icon: 'tree', color: '#B23A48', tint: '#FCE9EB' },
};

export const CROP_STATUS_TONES: Record<Crop['status'], Tone> = {
  planned: 'cold',
  growing: 'accent',
  harvesting: 'caution',
  finished: 'neutral',
};
