import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

// IndexedDB, because localStorage stops at 5 million characters.
const store = createStore("salon", "rows");
const claims = new Map();

/** Holds a lock for as long as this tab lives, if no other tab has it. */
const takeLock = (name) =>
  new Promise((resolve) => {
    navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    });
  });

export const storage = {
  keys: () => keys(store),
  getMany: async (names) => (await getMany(names, store)).map((value, index) => [names[index], value ?? null]),
  setMany: (rows) => setMany(rows, store),
  removeMany: (names) => delMany(names, store),
  claim(prefix) {
    if (!claims.has(prefix)) claims.set(prefix, takeLock(prefix));
    return claims.get(prefix);
  },
};
