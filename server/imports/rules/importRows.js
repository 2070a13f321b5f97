import { ChangeContext } from "../../../domain/core/ChangeContext.js";
import { invalid, Refusal } from "../../../domain/core/refusal.js";
import { appointmentRule } from "./appointments.js";
import { giftCardRule, packageRule } from "./balances.js";
import { productRule, serviceRule } from "./catalogue.js";
import { clientRule } from "./clients.js";
import { countingVisitsOn } from "./regulars.js";

const SAMPLES = 3;

/*
 * The rule for each kind of import has:
 *
 *   names     the kinds that it looks up by name
 *   apply     `function* (ctx, row)`, which gives the row's record, or refuses to have the row skipped
 *   describe  `function* (db, record)`, which gives the lines that show a record in a preview
 *
 * A row is what readRows.js gives, with its `run`, `warn(reason, row?)`, and `addVisit(appointment)`.
 */
export const importRules = {
  clients: clientRule,
  services: serviceRule,
  products: productRule,
  appointments: appointmentRule,
  giftCards: giftCardRule,
  clientPackages: packageRule,
};

/** Runs a rule on a draft over `ctx`, so that a refusal leaves nothing behind. Gives `{ result, writes }`. */
function* allOrNothing(ctx, rule) {
  const draft = new ChangeContext(ctx);
  const steps = rule(draft);
  let step = steps.next();
  while (!step.done) {
    const { op, kind, id, key, value, from, to } = step.value;
    step = steps.next(yield* ctx[op](kind, id ?? key ?? from, value ?? to));
  }
  for (const { kind, after } of draft.writes) ctx.put(kind, after);
  return { result: step.value, writes: draft.writes };
}

/** Applies some rows of an import, and gives `{ counts, skipped, warnings }`. */
export function* importRows(ctx, run, kind, rows) {
  const { apply, describe } = importRules[kind];
  const counts = { done: rows.length, added: 0, updated: 0, unchanged: 0, newClients: 0 };
  const [skipped, warnings, visits] = [[], [], new Map()];

  function* importRow(read) {
    const { row, skip } = read;
    if (skip) throw invalid(skip);
    const said = [...new Set(read.warnings)].map((reason) => ({ row, reason }));
    const warn = (reason, about = row) => said.push({ row: about, reason });
    let visit;
    const addVisit = (appointment) => (visit = appointment);
    const { result: record, writes } = yield* allOrNothing(ctx, (draft) =>
      apply(draft, { run, warn, addVisit, ...read }),
    );

    if (visit) {
      visits.set(visit.clientId, [...(visits.get(visit.clientId) ?? []), visit]);
      writes.push({ kind, id: visit.id, before: null, after: visit });
    }
    for (const write of writes.filter(({ before }) => !before)) {
      run.addedIds.add(write.id);
      if (write.kind !== kind && write.after.name) run.learn(write.kind, write.after);
      if (write.kind !== kind && write.kind === "clients") counts.newClients += 1;
    }
    const own = writes.find(({ id }) => id === record.id);
    counts[own ? (own.before ? "updated" : "added") : "unchanged"] += 1;
    warnings.push(...said);
    if (run.rowOf.has(record.id)) return;
    run.rowOf.set(record.id, row);
    if (run.samples.length < SAMPLES) {
      const [title, ...lines] = yield* describe(ctx, record);
      run.samples.push({ row, title, lines: lines.filter(Boolean) });
    }
  }

  for (const row of rows) {
    try {
      yield* importRow(row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push({ row: row.row, reason: error.message });
    }
  }
  // Counting reads a client's history, so it is done once for all of their rows.
  for (const [clientId, theirs] of visits) {
    const client = yield* ctx.need("clients", clientId);
    yield* countingVisitsOn(ctx, client, theirs, () => theirs.forEach((visit) => ctx.put("appointments", visit)));
  }
  return { counts, skipped, warnings };
}
