import type { WarningKind } from '@farm/domain/weather/forecast';
import type { IconName } from './icons';
import type { Tone } from './theme';

/** For drawings of the weather only; text takes the theme's colours. */
export const WEATHER_COLORS = {
  sun: '#FFB81F',
  ray: '#FFCB52',
  moon: '#7C8CE8',
  cloud: '#CBDDF0',
  farCloud: '#9DB7D4',
  stormCloud: '#7488A6',
  rain: '#2B87E3',
  downpour: '#D99A00',
  snow: '#5DB2F0',
  warm: '#F29422',
};

export const WARNING_LOOKS: Record<WarningKind, { icon: IconName; tone: Tone }> = {
  frost: { icon: 'snowflake', tone: 'cold' },
  heavy_rain: { icon: 'weather-pouring', tone: 'caution' },
  frost_risk: { icon: 'snowflake-thermometer', tone: 'neutral' },
};

const SCALE: [atLeastC: number, color: string][] = [
  [30, '#E8552D'],
  [22, WEATHER_COLORS.warm],
  [15, '#F5C43C'],
  [8, '#5CC9A0'],
  [0, '#55B8E8'],
];

export function temperatureColor(celsius: number): string {
  return SCALE.find(([atLeast]) => celsius >= atLeast)?.[1] ?? '#4A62FF';
}
