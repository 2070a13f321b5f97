import { parseOrNull } from "./parseOrNull.js";

/** Small things that one member keeps on this phone only, such as a cart or the paired reader. */
export class LocalValues {
  values = {};

  constructor(storage, prefix, onChange) {
    Object.assign(this, { storage, onChange, prefix: `${prefix}local/` });
  }

  async load(keys) {
    for (const [key, value] of await this.storage.getMany(keys.filter((name) => name.startsWith(this.prefix)))) {
      this.values[key.slice(this.prefix.length)] = parseOrNull(value) ?? undefined;
    }
  }

  /** Shows at once, and resolves when it is on disk. Null removes it. */
  set(name, value) {
    this.values = { ...this.values, [name]: value ?? undefined };
    this.onChange();
    const key = this.prefix + name;
    return value === null ? this.storage.removeMany([key]) : this.storage.setMany([[key, JSON.stringify(value)]]);
  }
}
