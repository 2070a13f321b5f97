import AsyncStorage from "@react-native-async-storage/async-storage";

/** Text by key. Each row is written whole, but on iOS `setMany` may write only some. */
export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: (keys) => AsyncStorage.multiGet(keys),
  setMany: async (rows) => (rows.length ? AsyncStorage.multiSet(rows) : undefined),
  removeMany: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
  /** Whether this copy of the app may write under a prefix. A phone runs only one copy. */
  claim: async () => true,
};
