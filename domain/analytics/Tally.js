import { spread, sum } from "../money/arithmetic.js";

const TOP = 10;

const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

const ranked = (totals) => [...totals].filter(([, value]) => value > 0).sort(([, a], [, b]) => b - a);

/**
 * Adds up a period's sales and appointments one at a time, so that a year need not fit in memory. The
 * server stores each day's as JSON, so a change to what is counted needs a migration that clears `days.tally`.
 */
export class Tally {
  #totals = {
    byKind: new Map(),
    byService: new Map(),
    byClient: new Map(),
    byStaff: new Map(),
    bySource: new Map(),
    byStatus: new Map(),
    practice: new Map(),
  };

  /** Revenue leaves out tax, tips and gift card sales. A refund counts against the day of its sale. */
  addLine(sale, line) {
    if (!["paid", "refunded"].includes(sale.status) || line.kind === "giftcard") return;
    const { byKind, byStaff, byService, byClient, practice } = this.#totals;
    const cents = line.netCents - line.refundedNetCents;
    if (sale.practice) {
      add(practice, line.kind, cents);
      return;
    }
    add(byKind, line.kind, cents);
    add(byStaff, line.staffId ?? sale.staffId, cents);
    if (line.kind === "service") add(byService, line.refId, cents);
    if (sale.clientId) add(byClient, sale.clientId, cents);
  }

  addAppointment({ status, source }) {
    add(this.#totals.byStatus, status, 1);
    if (status !== "cancelled") add(this.#totals.bySource, source, 1);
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
      for (const [id, cents] of entries) {
        rows.push({ [idField]: id, name: (yield* db.get(kind, id))?.name ?? "Removed", cents });
      }
      return rows;
    }

    const { byKind, byService, byClient, byStaff, bySource, byStatus, practice } = this.#totals;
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
      revenueByService: yield* named("services", "serviceId", ranked(byService)),
      topClients: yield* named("clients", "clientId", ranked(byClient).slice(0, TOP)),
      topStaff: yield* named("staff", "staffId", ranked(byStaff).slice(0, TOP)),
      bookingsBySource: sources.map(([source, count], index) => ({ source, count, percent: percents[index] })),
      appointments: sum(counts),
      cancelled,
      noShows,
      noShowRatePct: noShows && Math.round((1000 * noShows) / (noShows + completed)) / 10,
    };
  }
}
