import { randomUUID } from "node:crypto";

import { ChangeContext } from "../../domain/core/ChangeContext.js";
import { kinds } from "../../domain/core/kinds.js";
import { answers, runAsync } from "../../domain/core/RecordReader.js";
import { toIso } from "../../domain/time/units.js";
import { dayNumberOf } from "../records/days.js";
import { answerFrom } from "../records/lookups.js";

const daysOf = ([from, to]) =>
  Array.from({ length: dayNumberOf(to) - dayNumberOf(from) + 1 }, (_, at) => dayNumberOf(from) + at);

/** Runs rules for a preview. Their writes stay in memory, where later rules see them, and nothing is saved. */
export class Rehearsal {
  #bodies = new Map();
  #shelves = new Map();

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
    for (const { kind, after } of ctx.writes) this.#keep(kind, after);
    return result;
  }

  #keep(kind, record) {
    const { keys = {}, span, large } = kinds[kind];
    const keyed = Object.entries(keys).flatMap(([key, keyOf]) => (keyOf(record) ? `${key} ${keyOf(record)}` : []));
    const name = `${kind} ${record.id}`;
    this.#bodies.set(name, JSON.stringify(record));
    for (const place of [...(large ? [] : ["all"]), ...keyed, ...(span ? daysOf(span(record)) : [])]) {
      const shelf = this.#shelves.get(`${kind} ${place}`);
      if (shelf) shelf.push(name);
      else this.#shelves.set(`${kind} ${place}`, [name]);
    }
  }

  async #answer(lookup) {
    const { op, kind, id, key, value, from, to } = lookup;
    const read = (name) => JSON.parse(this.#bodies.get(name) ?? null);
    if (op === "get") return read(`${kind} ${id}`) ?? this.stored(lookup);
    const places = op === "during" ? daysOf([from, to]) : [op === "all" ? "all" : `${key} ${value}`];
    const names = new Set(places.flatMap((place) => this.#shelves.get(`${kind} ${place}`) ?? []));
    const untouched = (await this.stored(lookup)).filter((record) => !this.#bodies.has(`${kind} ${record.id}`));
    return [...untouched, ...[...names].map(read).filter((record) => answers(lookup, record))];
  }
}
