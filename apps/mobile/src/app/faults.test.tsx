import { anEntry, aPlot } from '../../../../packages/domain/test/builders';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { EMAIL, openApp, press, PROFILE } from '../../test/openApp';
import { keepDraft } from '@/services/drafts';
import { closeLogbook } from '@/services/logbook';
import { beginSession } from '@/services/session';
import { tokenVault } from '@/services/tokenVault';
import { storage } from '@/storage/storage';
import { store } from '@/store/store';
import { App } from './App';

const mockFaults = new Set();
function mockFailing(name, Part) {
  return (props) => {
    if (mockFaults.has(name)) throw new Error(`${name} broke`);
    return <Part {...props} />;
  };
}
jest.mock('./features', () => {
  const { FEATURES } = jest.requireActual('./features');
  const failing = (parts = {}) =>
    Object.fromEntries(Object.entries(parts).map(([name, Part]) => [name, mockFailing(name, Part)]));
  return {
    FEATURES: [
      ...FEATURES.map((feature) => ({
        ...feature,
        tabs: failing(feature.tabs),
        screens: failing(feature.screens),
      })),
      { Watcher: mockFailing('Watcher', () => null) },
    ],
  };
});
jest.mock('@/components/TabBar', () => ({
  TabBar: mockFailing('TabBar', jest.requireActual('@/components/TabBar').TabBar),
}));
// A new start of the app has an empty Redux store.
jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  const configureStore = (options) =>
    toolkit.configureStore({
      middleware: options.middleware,
      reducer: (state, action) => options.reducer(action.type === 'restart' ? undefined : state, action),
    });
  return { ...toolkit, configureStore };
});

const plot = aPlot();
const records = { plots: [plot], interventions: [anEntry({ plotId: plot.id })] };
const expectPendingWork = async () => expect(await screen.findByText('2 changes pending')).toBeTruthy();

async function restartAfter(mishap) {
  await openApp({ records });
  cleanup();
  await closeLogbook();
  store.dispatch({ type: 'restart' });
  await mishap();
  render(<App />);
}

const failOnce = (target, method, applies = () => true) => {
  const real = target[method];
  target[method] = (...args) => {
    if (!applies(...args)) return real(...args);
    target[method] = real;
    return Promise.reject(new Error('disk asleep'));
  };
};

beforeEach(() => {
  mockFaults.clear();
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a tab that throws says why, the other tabs work, and it can be tried again', async () => {
  mockFaults.add('Plots');
  await openApp({ records });
  await press('Plots', 'tab');
  expect(screen.getByText('Cause: Plots broke')).toBeTruthy();
  await press('Journal', 'tab');
  await expectPendingWork();
  await press('Plots', 'tab');
  mockFaults.clear();
  await press('Try again');
  expect(screen.getByRole('button', { name: 'Add plot' })).toBeTruthy();
});

test('a screen that throws has a way back', async () => {
  mockFaults.add('EntryForm');
  await openApp({ records });
  await press('Log intervention');
  expect(screen.getByText('Cause: EntryForm broke')).toBeTruthy();
  expect(screen.queryByText("Discard this form's draft")).toBeNull();
  await press('Back');
  await expectPendingWork();
});

test('a draft that its form cannot draw can be discarded', async () => {
  await openApp({ records });
  act(() => keepDraft(EMAIL, 'plot:new', { values: { name: 7 }, route: { name: 'PlotEditor' } }));
  mockFaults.add('PlotEditor');
  await press('Continue');
  await press("Discard this form's draft");
  mockFaults.clear();
  await press('Discard');
  expect(await screen.findByText('New plot')).toBeTruthy();
  expect(store.getState().drafts).toEqual({});
});

test('a watcher that throws is told in the Journal, and starts again', async () => {
  mockFaults.add('Watcher');
  await openApp({ records });
  expect(await screen.findByText('Cause: Watcher broke')).toBeTruthy();
  await press('Try again');
  expect(screen.getByText('Cause: Watcher broke')).toBeTruthy();
  mockFaults.clear();
  await press('Try again');
  expect(screen.queryByText('Cause: Watcher broke')).toBeNull();
  await expectPendingWork();
});

test('what throws outside any screen leaves signing out as a way on, with pending work kept', async () => {
  await restartAfter(() => mockFaults.add('TabBar'));
  expect(await screen.findByText('Cause: TabBar broke')).toBeTruthy();
  await press('Sign out');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  expect(await screen.findByLabelText('E-mail')).toBeTruthy();
  mockFaults.clear();
  await act(() => beginSession(EMAIL, { token: 'token', profile: PROFILE }));
  await expectPendingWork();
});

test('an exception in the engine is shown, and a fresh copy keeps pending work', async () => {
  const logbook = await openApp({ records });
  const { getAllKeys } = storage;
  storage.getAllKeys = () => Promise.reject(new Error('disk asleep'));
  await act(() => logbook.sync());
  expect(screen.getByText('Syncing has stopped on an error')).toBeTruthy();
  await press('Review');
  expect(screen.getByText(/Cause: .*disk asleep/)).toBeTruthy();
  storage.getAllKeys = getAllKeys;
  await press('Download the logbook again');
  await press('Download');
  await screen.findByRole('button', { name: 'Log intervention' });
  await expectPendingWork();
  expect(screen.queryByText('Syncing has stopped on an error')).toBeNull();
});

test.each([
  ['session', 'getItem', (key) => key.endsWith('|account|v1')],
  ['logbook', 'getAllKeys', () => true],
])('a %s that cannot be read says why, and opens on the next try', async (_, method, applies) => {
  await restartAfter(() => failOnce(storage, method, applies));
  expect(await screen.findByText('Cause: disk asleep')).toBeTruthy();
  await press('Try again');
  await expectPendingWork();
});

test('a damaged session drops to Sign-in, which says why', async () => {
  await restartAfter(async () => {
    const key = (await storage.getAllKeys()).find((name) => name.endsWith('|account|v1'));
    await storage.setItem(key, '{"email":"gro');
  });
  expect(await screen.findByText('Your sign-in could not be read')).toBeTruthy();
  expect((await storage.getAllKeys()).filter((key) => key.includes('/queue/'))).toHaveLength(1);
});

test('a token that the locked phone withheld is read when the app comes to the front', async () => {
  await restartAfter(() => {
    AppState.addEventListener.mockClear();
    failOnce(tokenVault, 'read');
  });
  expect(await screen.findByText('Sign in again to sync')).toBeTruthy();
  await act(async () => {
    for (const [event, listener] of [...AppState.addEventListener.mock.calls])
      if (event === 'change') listener('active');
  });
  await waitFor(() => expect(screen.queryByText('Sign in again to sync')).toBeNull());
});
