import type { KeyValueStorage } from '@farm/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: KeyValueStorage = AsyncStorage;
