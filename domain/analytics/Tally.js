import { isPrepaid } from "../checkout/sale/totals.js";
import { spread, sum } from "../money/arithmetic.js";

const TOP = 10;

const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

const ranked = (totals) => [...totals].filter(([, value]) => value > 0).sort(([, a], [, b]) => b - a);

const worthOf = ([, cents, fromPackages]) => cents + (fromPackages?.sessionCents ?? 0);

/** A ranking's rows, with their revenue and all their work as percentages of the largest. Nothing is below 0. */
export function withShares(rows) {
  const workOf = ({ cents, sessionCents = 0 }) => cents + sessionCents;
  const largest = Math.max(1, ...rows.flatMap((row) => [row.cents, workOf(row)]));
  const percentOf = (cents) => (100 * Math.max(0, cents)) / largest;
  return rows.map((row) => ({ ...row, revenuePct: percentOf(row.cents), workPct: percentOf(workOf(row)) }));
}

const TOTALS = [
  "kind",
  "client",
  "source",
  "status",
  "practice",
  ...["service", "staff"].flatMap((by) => [by, `${by}Sessions`, `${by}SessionCents`]),
];

/** Adds up a period's sales, refunds and appointments one at a time, so that a year need not fit in memory. */
export class Tally {
  /** The server stores each day's tally. Raise this when what is counted changes, and it counts again. */
  static version = 2;

  #totals = Object.fromEntries(TOTALS.map((name) => [name, new Map()]));

  /** Takes one of `tradeEntries`. A package is revenue when it is sold, so its sessions are counted apart. */
  addTrade({ items, clientId, practice }) {
    const totals = this.#totals;
    for (const item of items.filter((each) => !isPrepaid(each))) {
      add(practice ? totals.practice : totals.kind, item.kind, item.netCents);
      if (practice) continue;
      if (clientId) add(totals.client, clientId, item.netCents);
      if (item.staffId) this.#addWork("staff", item.staffId, item);
      if (item.kind === "service") this.#addWork("service", item.refId, item);
    }
  }

  #addWork(by, id, { netCents, sessions, sessionCents }) {
    add(this.#totals[by], id, netCents);
    if (!sessions) return;
    add(this.#totals[`${by}Sessions`], id, sessions);
    add(this.#totals[`${by}SessionCents`], id, sessionCents);
  }

  /** By the worth of all the work done. A period with more refunds than sales is below 0. */
  #rankedWork(by) {
    return [...this.#totals[by]]
      .map(([id, cents]) => {
        const [sessions, sessionCents] = ["Sessions", "SessionCents"].map((name) => this.#totals[by + name].get(id));
        return [id, cents, sessions || sessionCents ? { sessions, sessionCents } : null];
      })
      .filter(([, cents, fromPackages]) => cents || fromPackages)
      .sort((a, b) => worthOf(b) - worthOf(a));
  }

  addAppointment({ status, source }) {
    add(this.#totals.status, status, 1);
    if (status !== "cancelled") add(this.#totals.source, source, 1);
  }

  toJSON() {
    return Object.fromEntries(Object.entries(this.#totals).map(([name, totals]) => [name, [...totals]]));
  }

  /** Adds another tally, in its JSON form. */
  addTally(other) {
    for (const [name, totals] of Object.entries(this.#totals)) {
      for (const [key, amount] of other[name]) add(totals, key, amount);
    }
  }

  /** A query for the finished report. The no-show rate is of the appointments that were completed or missed. */
  *report(db) {
    function* named(kind, idField, entries) {
      const rows = [];
      for (const [id, cents, fromPackages] of entries) {
        rows.push({ [idField]: id, name: (yield* db.get(kind, id))?.name ?? "Removed", cents, ...fromPackages });
      }
      return rows;
    }

    const { kind: byKind, client: byClient, source: bySource, status: byStatus, practice } = this.#totals;
    const [completed, noShows, cancelled] = ["completed", "no_show", "cancelled"].map(
      (status) => byStatus.get(status) ?? 0,
    );
    const sources = ranked(bySource);
    const counts = sources.map(([, count]) => count);
    const percents = spread(100, counts);
    return {
      revenueCents: sum([...byKind.values()]),
      revenueByKind: Object.fromEntries(byKind),
      practiceCents: sum([...practice.values()]),
      revenueByService: yield* named("services", "serviceId", this.#rankedWork("service")),
      topClients: yield* named("clients", "clientId", ranked(byClient).slice(0, TOP)),
      topStaff: yield* named("staff", "staffId", this.#rankedWork("staff").slice(0, TOP)),
      bookingsBySource: sources.map(([source, count], index) => ({ source, count, percent: percents[index] })),
      appointments: sum(counts),
      cancelled,
      noShows,
      noShowRatePct: noShows && Math.round((1000 * noShows) / (noShows + completed)) / 10,
    };
  }
}
