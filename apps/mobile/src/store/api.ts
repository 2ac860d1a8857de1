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
