import type { Feature } from '@/navigation/routes';
import { ModerationScreen } from './ModerationScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Moderation: undefined;
  }
}

export const moderationFeature: Feature = {
  screens: { Moderation: ModerationScreen },
  tiles: [
    {
      screen: 'Moderation',
      label: 'moderation.title',
      icon: 'shield-check',
      color: '#FFB86B',
      moderatorsOnly: true,
    },
  ],
};
