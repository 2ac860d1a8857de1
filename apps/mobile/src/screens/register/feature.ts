import type { Feature } from '@/navigation/routes';
import { RegisterScreen } from './RegisterScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Register: undefined;
  }
}

export const registerFeature: Feature = {
  screens: { Register: RegisterScreen },
  tiles: [{ screen: 'Register', label: 'register.title', icon: 'clipboard-text-outline', color: '#B9F6CA' }],
};
