import Constants from 'expo-constants';
import { Platform } from 'react-native';

// From app.config.ts, not `process.env`: in development Expo lets a `.env` file override `npm run phone`.
const configured: string = Constants.expoConfig?.extra?.serverUrl ?? '';

/** The web app talks to the server that served it. A phone is told its address, and with none reaches no server. */
export const SERVER_URL: string =
  Platform.OS === 'web' ? window.location.origin : configured && new URL(configured).origin;
