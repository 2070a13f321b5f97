import { useMemo, useSyncExternalStore } from "react";
import { createStore } from "zustand/vanilla";

import { phone } from "../store/phone.js";
import { stopAll } from "../utils/stopAll.js";
import { useCover } from "./useCover.js";

const saves = createStore(() => 0);

/** Screens keep what they show until `work` ends, so that a form which saves and closes is not first drawn again. */
export async function drawnAfter(work) {
  saves.setState((count) => count + 1);
  try {
    await work();
  } finally {
    saves.setState((count) => count - 1);
  }
}

/** A screen that another covers keeps what it last showed, and catches up when it is in front again. */
function watchWhileInFront(cover, query, args) {
  return {
    getResult: phone.watch(query, args, () => saves.getState() > 0 || cover.isCovered()),
    subscribe: (onChange) => stopAll([phone.state, cover, saves].map((source) => source.subscribe(onChange))),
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
