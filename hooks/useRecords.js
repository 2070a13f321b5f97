import { useMemo, useSyncExternalStore } from "react";

import { phone } from "../store/phone.js";
import { stopAll } from "../utils/stopAll.js";
import { useCover } from "./useCover.js";

/** A screen that another covers keeps what it last showed, and catches up when it is in front again. */
function watchWhileInFront(cover, query, args) {
  return {
    getResult: phone.watch(query, args, cover.isCovered),
    subscribe: (onChange) => stopAll([phone.state.subscribe(onChange), cover.subscribe(onChange)]),
  };
}

/**
 * The live result of a query, `function* (db, ...args)`. Declare the query outside the component,
 * and keep `args` small: they are compared as JSON.
 */
export function useQuery(query, ...args) {
  const cover = useCover();
  const argsKey = JSON.stringify(args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- argsKey stands for args
  const watcher = useMemo(() => watchWhileInFront(cover, query, args), [cover, query, argsKey]);
  return useSyncExternalStore(watcher.subscribe, watcher.getResult);
}

const one = (db, kind, id) => db.get(kind, id);
const all = (db, kind) => db.all(kind);
const matching = (db, kind, key, value) => db.find(kind, key, value);

/** One record, or null. */
export const useRecord = (kind, id) => useQuery(one, kind, id);

export const useRecords = (kind) => useQuery(all, kind);

export const useRecordsBy = (kind, key, value) => useQuery(matching, kind, key, value);
