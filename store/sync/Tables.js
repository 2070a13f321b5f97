import { shardOf, Table } from "./Table.js";

/** The records that the phone shows: what the server has confirmed, with unsent changes laid on top. */
export class Tables {
  #tables = new Map();
  #covered = new Map();

  of(kind) {
    if (!this.#tables.has(kind)) this.#tables.set(kind, new Table(kind));
    return this.#tables.get(kind);
  }

  answer = (lookup) => {
    const table = this.of(lookup.kind);
    if (lookup.op === "get") return table.get(lookup.id) ?? null;
    if (lookup.op === "find") return table.find(lookup.key, lookup.value);
    if (lookup.op === "parts") return table.parts();
    return lookup.op === "all" ? table.all() : table.during(lookup);
  };

  /** Lays a change's writes on top, remembering the confirmed records beneath. */
  cover(writes) {
    for (const { kind, id, after } of writes) {
      const key = `${kind}/${id}`;
      if (!this.#covered.has(key)) this.#covered.set(key, { kind, id, record: this.of(kind).get(id) });
      this.of(kind).set(id, after);
    }
  }

  /** Takes every unsent change off again. */
  uncover() {
    for (const { kind, id, record } of this.#covered.values()) this.of(kind).set(id, record);
    this.#covered.clear();
  }

  confirmed(kind, id) {
    const covered = this.#covered.get(`${kind}/${id}`);
    return covered ? covered.record : this.of(kind).get(id);
  }

  confirmedIn(kind, shard) {
    const records = new Map(this.of(kind).shards.get(shard).records);
    for (const covered of this.#covered.values()) {
      if (shardOf(covered.kind, covered.id) === shard) records.set(covered.id, covered.record);
    }
    return [...records.values()].filter(Boolean);
  }
}
