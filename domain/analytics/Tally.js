import { spread, sum } from "../money/arithmetic.js";

const TOP = 10;

const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

const ranked = (totals) => [...totals].filter(([, value]) => value > 0).sort(([, a], [, b]) => b - a);

/** Adds up a period's sales and appointments one at a time, so that a year need not fit in memory. */
export class Tally {
  #byKind = new Map();
  #byService = new Map();
  #byClient = new Map();
  #byStaff = new Map();
  #bySource = new Map();
  #byStatus = new Map();
  #practiceCents = 0;

  /** Revenue leaves out tax, tips and gift card sales. A refund counts against the day of its sale. */
  addLine(sale, line) {
    if (!["paid", "refunded"].includes(sale.status) || line.kind === "giftcard") return;
    const cents = line.netCents - line.refundedNetCents;
    if (sale.practice) {
      this.#practiceCents += cents;
      return;
    }
    add(this.#byKind, line.kind, cents);
    add(this.#byStaff, line.staffId ?? sale.staffId, cents);
    if (line.kind === "service") add(this.#byService, line.refId, cents);
    if (sale.clientId) add(this.#byClient, sale.clientId, cents);
  }

  addAppointment({ status, source }) {
    add(this.#byStatus, status, 1);
    if (status !== "cancelled") add(this.#bySource, source, 1);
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

    const [completed, noShows, cancelled] = ["completed", "no_show", "cancelled"].map(
      (status) => this.#byStatus.get(status) ?? 0,
    );
    const sources = ranked(this.#bySource);
    const counts = sources.map(([, count]) => count);
    const percents = spread(100, counts);
    return {
      revenueCents: sum([...this.#byKind.values()]),
      revenueByKind: Object.fromEntries(this.#byKind),
      practiceCents: this.#practiceCents,
      revenueByService: yield* named("services", "serviceId", ranked(this.#byService)),
      topClients: yield* named("clients", "clientId", ranked(this.#byClient).slice(0, TOP)),
      topStaff: yield* named("staff", "staffId", ranked(this.#byStaff).slice(0, TOP)),
      bookingsBySource: sources.map(([source, count], index) => ({ source, count, percent: percents[index] })),
      ...{ appointments: sum(counts), cancelled, noShows },
      noShowRatePct: noShows && Math.round((1000 * noShows) / (noShows + completed)) / 10,
    };
  }
}
