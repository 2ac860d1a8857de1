import type { Feature } from '@/app/navigation';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '@/app/navigation' {
  interface ScreenParams {
    Profile: undefined;
    ProfileForm: undefined;
  }
}

export const profileFeature: Feature = {
  screens: { Profile: ProfileScreen, ProfileForm: ProfileFormScreen },
  tiles: [{ screen: 'Profile', label: 'profile.title', icon: 'account-cog', color: '#80DEEA' }],
};
