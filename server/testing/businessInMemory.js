import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { applyChange } from "../../domain/applyChange.js";
import { ChangeContext } from "../../domain/core/ChangeContext.js";
import { answers, RecordReader, runSync } from "../../domain/core/RecordReader.js";
import { Refusal } from "../../domain/core/refusal.js";

/** The server's rules with no server. `attempt` runs a change as the owner, and gives its Refusal or null. */
export function businessInMemory({ businessId, staffId, now, localMode = true }) {
  const tables = {};
  const applied = [];
  const all = (kind) => [...(tables[kind]?.values() ?? [])];
  const answer = (lookup) =>
    lookup.op === "get"
      ? (tables[lookup.kind]?.get(lookup.id) ?? null)
      : all(lookup.kind).filter((record) => answers(lookup, record));

  function attempt(type, data, at = now()) {
    const actor = { userId: "ana", staffId, role: "owner", active: true };
    const changeId = randomUUID();
    const ctx = new ChangeContext({ businessId, actor, changeId, at, now: now(), onServer: true, localMode });
    try {
      runSync(applyChange(ctx, { type, data }), answer);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
    for (const { kind, id, after } of ctx.writes) (tables[kind] ??= new Map())[after ? "set" : "delete"](id, after);
    applied.push({ id: changeId, type, updatedAt: at, data });
    return null;
  }

  return {
    all,
    applied,
    attempt,
    change: (...args) => assert.ifError(attempt(...args)),
    read: (query, ...args) => runSync(query(new RecordReader(businessId), ...args), answer),
  };
}
