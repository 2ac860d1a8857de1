import { storage } from '@/storage/storage';
import type { TokenVault } from './tokenVault';

const KEY = 'session-token';

export const tokenVault: TokenVault = {
  read: () => storage.getItem(KEY),
  write: (token) => storage.setItem(KEY, token),
  clear: () => storage.removeItem(KEY),
};
