import { SECOND_MS } from '@farm/domain/durations';
import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/config/server';
import { connectionChanged } from '@/store/connection';
import { store } from '@/store/store';

/** Online means that our own server answers: NetInfo would otherwise ask a third party. */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (reply) =>
      reply.ok && Boolean(reply.headers.get('content-type')?.includes('json')),
    reachabilityShortTimeout: 2 * SECOND_MS,
    useNativeReachability: false,
  });
  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const online = isConnected !== false && isInternetReachable !== false;
      if (online === store.getState().connection.online) return;
      dispatch(connectionChanged(online));
      dispatch(online ? onOnline() : onOffline());
    });
    const appState = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => {
      stopNetInfo();
      appState.remove();
    };
  });
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}
