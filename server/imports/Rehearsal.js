import { randomUUID } from "node:crypto";

import { ChangeContext } from "../../domain/core/ChangeContext.js";
import { runAsync } from "../../domain/core/RecordReader.js";
import { toIso } from "../../domain/time/units.js";
import { answerFrom } from "../records/lookups.js";
import { UnsavedRecords } from "./UnsavedRecords.js";

/** Runs rules for a preview. Their writes stay in memory, where later rules see them, and nothing is saved. */
export class Rehearsal {
  #unsaved = {};

  constructor({ db, now }, actor) {
    Object.assign(this, { now, actor, stored: answerFrom(db, actor.businessId) });
  }

  async run(rule) {
    const [{ actor }, now] = [this, toIso(this.now())];
    const ctx = new ChangeContext({
      businessId: actor.businessId,
      actor,
      changeId: randomUUID(),
      at: now,
      now,
      onServer: true,
    });
    const result = await runAsync(rule(ctx), (lookup) => this.#answer(lookup));
    for (const { kind, after } of ctx.writes) (this.#unsaved[kind] ??= new UnsavedRecords(kind)).put(after);
    return result;
  }

  async #answer(lookup) {
    const unsaved = this.#unsaved[lookup.kind];
    if (!unsaved) return this.stored(lookup);
    if (lookup.op === "get") return unsaved.get(lookup.id) ?? this.stored(lookup);
    return [...(await this.stored(lookup)).filter(({ id }) => !unsaved.has(id)), ...unsaved.matching(lookup)];
  }
}
