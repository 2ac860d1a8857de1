import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web app talks to the server that served it; a phone build is told its address, which Metro has checked. */
export const SERVER_URL: string =
  Platform.OS === 'web' ? window.location.origin : new URL(Constants.expoConfig?.extra?.serverUrl).origin;
