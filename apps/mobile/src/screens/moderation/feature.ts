import type { Feature } from '@/app/navigation';
import { ModerationScreen } from './ModerationScreen';

declare module '@/app/navigation' {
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
