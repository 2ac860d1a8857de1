import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_API_URL ?? '';

/** The web app talks to the server that served it; a phone build is told its address. */
export const SERVER_URL: string =
  Platform.OS === 'web' ? window.location.origin : configured.replace(/\/+$/, '');
