import { Platform } from 'react-native';

import { phone } from './state';

const values = new Map();

export const asyncStorage = {
  getAllKeys: async () => [...values.keys()],
  getItem: async (key) => values.get(key) ?? null,
  removeItem: async (key) => void values.delete(key),
  async setItem(key, value) {
    if (phone.diskFull && Platform.OS === 'android')
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    // iOS updates its copy in memory before it writes.
    values.set(key, value);
    if (phone.diskFull)
      throw new Error(
        'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Kein Speicherplatz"',
      );
  },
};
