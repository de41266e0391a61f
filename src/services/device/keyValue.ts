import AsyncStorage from '@react-native-async-storage/async-storage';

import { ignore } from '../failure';
import type { KeyValue } from '../types';

/**
 * iOS writes a longer value atomically to a file of its own. One that shrinks to 1024 characters
 * loses that file before the shorter value is safe, so none is let shrink. Values are JSON, to
 * which trailing spaces mean nothing.
 */
const LEAST_LENGTH = 1025;

export const keyValue: KeyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  remove: (key) => AsyncStorage.removeItem(key),

  async set(key, value) {
    const before = await AsyncStorage.getItem(key);
    try {
      await AsyncStorage.setItem(key, value.padEnd(LEAST_LENGTH));
    } catch (error) {
      // iOS keeps a failed write in memory, and would read it back as if it had been saved.
      const restoring =
        before === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, before);
      await restoring.catch(ignore);
      throw error;
    }
  },
};
