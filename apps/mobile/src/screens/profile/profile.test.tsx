import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { sendOutbox } from '@/services/outbox/sendOutbox';
import { rememberProfile } from '@/services/session';
import { store } from '@/store/store';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { answer, EMAIL, openApp, press, PROFILE, type } from '../../../test/openApp';

async function openProfile(options?) {
  await openApp(options);
  await press('More', 'tab');
  await press('Profile');
}

const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => decodeURIComponent(key).includes(EMAIL));

test('an hourly rate typed with a comma is saved with the name', async () => {
  await openProfile({ routes: { 'PUT /me': ({ data }) => ({ ...PROFILE, ...JSON.parse(data) }) } });
  await press('Edit profile');
  await type('Display name', 'A');
  await type('Hourly rate', '12,50');
  await press('Save');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  await type('Display name', 'Long Acre');
  await press('Save');
  await screen.findByText('Long Acre');
  expect(store.getState().session.account.profile.hourlyRateEur).toBe(12.5);
});

test('a fetched profile replaces the account only when it differs', async () => {
  await openApp();
  const { account } = store.getState().session;
  await act(() => rememberProfile({ ...PROFILE }));
  expect(store.getState().session.account).toBe(account);
  await act(() => rememberProfile({ ...PROFILE, displayName: 'Long Acre' }));
  expect(screen.getByText('Hello, Long Acre')).toBeOnTheScreen();
});

test('a setting that the server did not take goes back, and says so', async () => {
  await openProfile();
  await press('Groups only', 'radio');
  await screen.findByText(/^The server cannot be reached/);
  expect(screen.getByRole('radio', { name: 'Public' })).toBeChecked();
});

test('the device is wiped only once the server has deleted the account', async () => {
  await openProfile({ records: { plots: [aPlot()] } });
  await press('Delete account');
  await press('Delete everything');
  await screen.findByText(/^The server cannot be reached/);
  expect(await storedKeys()).not.toEqual([]);

  answer({ 'DELETE /me': {} });
  await press('Delete account');
  await press('Delete everything');
  await screen.findByLabelText('E-mail');
  await waitFor(async () => expect(await storedKeys()).toEqual([]));
});

test('sharing the location asks for permission, and stays off and says why when that is refused', async () => {
  await openProfile({ routes: { 'PUT /me': ({ data }) => ({ ...PROFILE, ...JSON.parse(data) }) } });
  const theSwitch = () => screen.UNSAFE_getByProps({ 'aria-label': 'Share my location' });
  const turnOn = () => act(async () => fireEvent(theSwitch(), 'valueChange', true));
  await turnOn();
  expect(screen.getByText(/your posts get no pin/)).toBeOnTheScreen();
  expect(theSwitch().props.value).toBe(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await turnOn();
  expect(screen.queryByText(/your posts get no pin/)).toBeNull();
  expect(theSwitch().props.value).toBe(true);
});

test('the language changes with no signal, outlasts an older profile, and reaches the server later', async () => {
  await openProfile();
  await press(/^Language/);
  await press('Français');
  await screen.findByText('Langue');
  await act(() => rememberProfile(PROFILE));
  expect(screen.getByText('Langue')).toBeOnTheScreen();
  const edit = jest.fn(({ data }) => JSON.parse(data));
  answer({ 'PUT /me': edit });
  await waitFor(() => sendOutbox().then(() => expect(store.getState().outbox).toEqual([])));
  expect(edit).toHaveLastReturnedWith({ language: 'fr' });
});
