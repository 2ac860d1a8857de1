import type { Feature } from '@/navigation/routes';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Profile: undefined;
    ProfileForm: undefined;
  }
}

export const profileFeature: Feature = {
  screens: { Profile: ProfileScreen, ProfileForm: ProfileFormScreen },
  tiles: [{ screen: 'Profile', label: 'profile.title', icon: 'account-cog', color: '#80DEEA' }],
};
