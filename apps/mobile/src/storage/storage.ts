import type { KeyValueStorage } from '@farm/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import SqliteStore from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { withSpareCopy } from './spareCopy';

// Android's AsyncStorage deletes its whole database when it fails to open it once, or finds it damaged.
export const storage: KeyValueStorage =
  Platform.OS === 'android' ? withSpareCopy(AsyncStorage, SqliteStore) : AsyncStorage;
