import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { api } from './api';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { keepReads } from './keptReads';
import { outboxSlice } from './outbox';
import { sessionSlice, type Account } from './session';
import { weatherSlice } from './weather';

// Written inline, its state would be inferred as `any`.
const reducer = combineSlices(sessionSlice, connectionSlice, draftsSlice, outboxSlice, weatherSlice, api);

export const store = configureStore({
  reducer,
  middleware: (defaults) => defaults().concat(api.middleware, keepReads),
});

export type AppState = ReturnType<typeof store.getState>;
export const useAppSelector = useSelector.withTypes<AppState>();

export function useOnline(): boolean {
  return useAppSelector((state) => state.connection.online);
}

export function useToken(): string | null {
  return useAppSelector((state) => state.session.token);
}

/** For screens behind sign-in. */
export function useAccount(): Account {
  return useAppSelector((state) => state.session.account) as Account;
}
