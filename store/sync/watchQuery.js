import equal from "fast-deep-equal/es6/index.js";

/**
 * A getter for a query's result. It runs the query again only when a kind that it read has changed,
 * and not while `isPaused()`. An equal result keeps its identity, so nothing is drawn again.
 */
export function watchQuery(replica, query, args, isPaused = () => false) {
  let last = null;
  const isStale = () =>
    last.tables !== replica.tables || [...last.versions].some(([table, version]) => table.version !== version);

  return () => {
    // While the records are fetched afresh, screens keep what they last showed.
    if (last && (!isStale() || !replica.cache.position.complete || isPaused())) return last.result;
    const { tables } = replica;
    const versions = new Map();
    const result = replica.read(query, args, (lookup) => {
      versions.set(tables.of(lookup.kind), tables.of(lookup.kind).version);
      return tables.answer(lookup);
    });
    last = { tables, versions, result: last && equal(result, last.result) ? last.result : result };
    return last.result;
  };
}
