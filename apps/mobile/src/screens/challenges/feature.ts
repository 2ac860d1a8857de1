import type { Challenge } from '@farm/domain/challenges/challenge';
import type { Feature } from '@/navigation/routes';
import { BadgeWatcher } from './BadgeWatcher';
import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { ChallengeFormScreen } from './ChallengeFormScreen';
import { ChallengesScreen } from './ChallengesScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Challenges: undefined;
    ChallengeEditor: undefined;
    ChallengeForm: { challenge?: Challenge };
  }
}

export const challengesFeature: Feature = {
  screens: {
    Challenges: ChallengesScreen,
    ChallengeEditor: ChallengeEditorScreen,
    ChallengeForm: ChallengeFormScreen,
  },
  tiles: [{ screen: 'Challenges', label: 'challenges.title', icon: 'trophy', color: '#FFD54F' }],
  Watcher: BadgeWatcher,
};
