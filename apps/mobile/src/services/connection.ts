import { MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { api } from '@/store/api';
import { connectionChanged } from '@/store/connection';
import { store } from '@/store/store';
import { callServer } from '@/store/http';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 15 * SECOND_MS;
const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

let watching = false;
let asking: AbortController | undefined;
let next: ReturnType<typeof setTimeout> | undefined;

function stopAsking(): void {
  clearTimeout(next);
  asking?.abort();
  asking = undefined;
}

function report(online: boolean): void {
  if (online === store.getState().connection.online) return;
  store.dispatch(connectionChanged(online));
  store.dispatch(online ? onOnline() : onOffline());
}

async function askServer(retryMs = FIRST_RETRY_MS): Promise<void> {
  stopAsking();
  const { signal } = (asking = new AbortController());
  // Waiting on a link that answers nothing has been pause enough.
  next = setTimeout(() => {
    void askServer(retryMs);
    report(false);
  }, LONGEST_RETRY_MS);
  const online = 'data' in (await callServer({ url: '/health', signal, timeout: 0 }, null));
  if (signal.aborted) return;
  stopAsking();
  next = online
    ? setTimeout(() => askServer(), MINUTE_MS)
    : setTimeout(() => askServer(Math.min(2 * retryMs, LONGEST_RETRY_MS)), retryMs);
  report(online);
}

/**
 * Online means that our own server answers, and NetInfo only says when to ask. Its own verdict is Android's opinion of
 * the internet, whatever it is configured with, and that is wrong on a farm's closed network.
 */
export function watchConnection(): () => void {
  watching = true;
  // Its probe would ask a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network = '';
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    // Android also reports each change in the signal's strength.
    if (network === `${type} ${isConnected}`) return;
    network = `${type} ${isConnected}`;
    void askServer();
  });
  const appState = AppState.addEventListener('change', (state) => {
    store.dispatch(state === 'active' ? onFocus() : onFocusLost());
    if (state === 'active') void askServer();
    else stopAsking();
  });
  return () => {
    watching = false;
    stopNetInfo();
    appState.remove();
    stopAsking();
  };
}

/** After a request got no answer. While offline, the server is being asked already. */
export function recheckConnection(): void {
  if (watching && !asking && store.getState().connection.online) void askServer();
}
