import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A part of AsyncStorage that no other prefix can read. */
export function createPrefixedStorage(prefix: string): KeyValueStorage {
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => AsyncStorage.getItem(addPrefix(key)),
    setItem: (key, value) => AsyncStorage.setItem(addPrefix(key), value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const rows = await AsyncStorage.multiGet(keys.map(addPrefix));
      return rows.map(([key, value]) => [removePrefix(key), value] as const);
    },
  };
}
