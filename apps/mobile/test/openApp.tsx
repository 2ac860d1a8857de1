import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import SqliteStore from 'expo-sqlite/kv-store';
import { App } from '@/app/App';
import { logbookOf } from '@/services/logbook';
import { beginSession, signOut } from '@/services/session';
import { answer, disconnect } from './network';

export { answer };

export const EMAIL = 'grower@example.org';
export const PROFILE = {
  id: '5b0f7d52-6f0e-4c56-9d0a-0c1f4a7e2b11',
  displayName: 'Test grower',
  level: 'amateur',
  region: 'FR-BRE',
  lat: null,
  lon: null,
  shareLocation: false,
  visibility: 'public',
  hourlyRateEur: null,
  language: 'en',
  isModerator: false,
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** The whole app, signed in, with `records` (by resource, parents first) in its real local store. */
export async function openApp({ records = {}, routes = {}, profile = {} } = {}) {
  answer(routes);
  await beginSession(EMAIL, { token: 'token', profile: { ...PROFILE, ...profile } });
  const logbook = await logbookOf(EMAIL);
  await logbook.save(
    ...Object.entries(records).flatMap(([resource, list]) => list.map((record) => ({ resource, record }))),
  );
  render(<App />);
  await screen.findByRole('tab', { name: 'More' });
  return logbook;
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

afterEach(async () => {
  await cleanupAsync();
  disconnect();
  await signOut();
  await Promise.all([AsyncStorage.clear(), SqliteStore.clear()]);
});
