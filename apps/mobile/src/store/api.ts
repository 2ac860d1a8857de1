import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { callServer, endsSession, type ApiFailure } from './http';
import { tokenRefused, type SessionState } from './session';

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  request,
  { getState, dispatch, signal },
) => {
  const { token } = (getState() as { session: SessionState }).session;
  const result = await callServer({ ...request, signal }, token);
  if ('error' in result && endsSession(result.error) && request.url !== '/auth/verify')
    dispatch(tokenRefused(token));
  return result;
};

/** Each subject adds its routes with `api.injectEndpoints`. The logbook goes through its own engine instead. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
});

export interface Read<Data> {
  /** The server's answer, or the last one that this device kept. */
  data: Data | undefined;
  /** Why the last try failed. */
  failure: ApiFailure | undefined;
  isFetching: boolean;
  refetch(): unknown;
}

export type Query<Data> = Pick<Read<Data>, 'isFetching' | 'refetch'> & {
  currentData?: Data;
  error?: unknown;
};

/** A query hook's result as screens use it: never with the data of an earlier argument. */
export function readOf<Data>({ currentData, error, isFetching, refetch }: Query<Data>): Read<Data> {
  return { data: currentData, failure: error as ApiFailure | undefined, isFetching, refetch };
}
