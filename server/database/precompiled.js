const MARK = "\0slot:";

const slots = new Proxy({}, { get: (_, name) => MARK + String(name) });

/**
 * For a query on a hot path, where building it costs more than running it. `build(db, slots)` runs
 * once per database; the result is `(db, values) => rows`, with each slot filled from `values`.
 */
export function precompiled(build) {
  const byDatabase = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDatabase.has(adapter)) byDatabase.set(adapter, build(db, slots).compile());
    const query = byDatabase.get(adapter);
    const parameters = query.parameters.map((value) =>
      value?.startsWith?.(MARK) ? values[value.slice(MARK.length)] : value,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
