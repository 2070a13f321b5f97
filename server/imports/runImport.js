import { randomUUID } from "node:crypto";
import { inflateSync } from "node:zlib";

import { layouts } from "./files/layouts.js";
import { readApart } from "./files/readApart.js";
import { saveReport, saveSlice } from "./importLog.js";
import { ImportRun } from "./ImportRun.js";
import { Rehearsal } from "./Rehearsal.js";
import { importRows, importRules } from "./rules/importRows.js";
import { inSlices } from "./slices.js";
import { fingerprintOf } from "./takeBack.js";

function* unpacked(parts) {
  while (parts.length) yield JSON.parse(inflateSync(parts.shift()));
}

/** A rule's writes are stored only once it ends, so until then the database need answer each look-up only once. */
function* askingOnce(steps) {
  const known = new Map();
  let step = steps.next();
  while (!step.done) {
    const key = Object.values(step.value).join();
    if (!known.has(key)) known.set(key, yield step.value);
    step = steps.next(known.get(key));
  }
  return step.value;
}

const fieldsOf = (kind) =>
  Object.entries(layouts[kind].fields).map(([field, { label, many = false }]) => ({ field, label, many }));

/**
 * Reads a job's file and applies its rows, keeping `job.report` up to date. A slice's records and its counts are
 * saved in one transaction, so the counts are true even after a crash.
 */
export async function runImport(services, job, signal) {
  const { db, records } = services;
  const { id, actor, kind, preview, choices } = job;
  const business = await records.read(actor.businessId, (reader) => reader.business());
  const {
    outline = {},
    parts,
    refusal,
  } = await readApart(job.bytes, { ...choices, kind, business, now: services.now() }, signal);
  const { total = 0, headerRow, ...layout } = outline;
  Object.assign(job, {
    bytes: null,
    report: { ...job.report, total, ...(preview && { ...layout, fields: fieldsOf(kind) }) },
  });
  if (refusal) return { state: "failed", error: refusal };

  const run = new ImportRun(business, choices);
  await run.learnNames(db, importRules[kind].names);
  const isSheetGuessed = layout.sheets && !choices.sheet;
  const notices = isSheetGuessed ? [{ row: headerRow, reason: `Only the sheet "${layout.sheet}" was read.` }] : [];

  function reportWith(counts) {
    const report = { ...job.report };
    for (const [name, count] of Object.entries(counts)) report[name] += count;
    return report;
  }

  async function record(trx, { counts, skipped, warnings }, added) {
    const report = reportWith(counts);
    if (!(await saveReport({ ...services, db: trx }, id, report))) job.stop();
    signal.throwIfAborted();
    await saveSlice(trx, id, report.done, {
      added,
      reasons: { skipped, warnings: [...notices.splice(0), ...warnings] },
    });
    return report;
  }

  const rehearsal = new Rehearsal(services, actor);
  async function rehearse(rule, timed) {
    const outcome = await timed(() => rehearsal.run(rule));
    signal.throwIfAborted();
    // Counts alone are not worth a write to disk. The importer's pulse saves them.
    if (![notices, outcome.skipped, outcome.warnings].some((reasons) => reasons.length))
      return reportWith(outcome.counts);
    return db.transaction().execute((trx) => record(trx, outcome, null));
  }

  const save = (rule, timed) =>
    records.transact(actor.businessId, ({ trx, commit, stored }) =>
      timed(async () => {
        const change = { id: randomUUID(), type: "import", inBulk: true, data: { notify: false } };
        const { result, clock } = await commit(rule, { actor, change });
        const own = stored.filter((write) => write.after && run.addedIds.has(write.id));
        return record(trx, result, {
          clock,
          records: own.map((write) => [write.kind, write.id, fingerprintOf(write.kind, write.after)]),
        });
      }),
    );

  await inSlices(unpacked(parts), (rows, timed) =>
    job.inTurn(async () => {
      job.report = await (preview ? rehearse : save)((ctx) => askingOnce(importRows(ctx, run, kind, rows)), timed);
    }),
  );
  const found = preview && { samples: run.samples, unknown: [...run.unknown.values()], unnamed: [...run.unnamed] };
  return { state: "done", ...found };
}
