import { useMemo, useSyncExternalStore } from "react";

import { phone } from "../store/phone.js";

/**
 * The live result of a query, `function* (db, ...args)`. Declare the query outside the component,
 * and keep `args` small: they are compared as JSON.
 */
export function useQuery(query, ...args) {
  const argsKey = JSON.stringify(args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- argsKey stands for args
  const getResult = useMemo(() => phone.watch(query, args), [query, argsKey]);
  return useSyncExternalStore(phone.state.subscribe, getResult);
}

const one = (db, kind, id) => db.get(kind, id);
const all = (db, kind) => db.all(kind);
const matching = (db, kind, key, value) => db.find(kind, key, value);

/** One record, or null. */
export const useRecord = (kind, id) => useQuery(one, kind, id);

export const useRecords = (kind) => useQuery(all, kind);

export const useRecordsBy = (kind, key, value) => useQuery(matching, kind, key, value);
