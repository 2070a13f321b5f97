import { limits } from "../domain/core/limits.js";
import { invalid } from "../domain/core/refusal.js";
import { MINUTE } from "../domain/time/units.js";
import { chooseFile, handOverCsv } from "../utils/files";
import { pause } from "../utils/pause.js";
import { phone } from "./phone.js";

const PATIENT = { timeout: 10 * MINUTE, isLong: true };

export const ASK_EVERY = 300;

export const pickImportFile = () =>
  chooseFile((size) => {
    if (size <= limits.importBytes) return;
    throw invalid(`A file can be at most ${limits.importBytes / 1024 / 1024} MB. Split it, and import each part.`);
  });

/** Sends a file with the owner's `choices`, and gives the import's id. What is queued goes first, so the server knows it. */
export async function startImport({ kind, name, bytes }, { columns, matches = {}, ...choices }) {
  await phone.sync();
  const pairs = Object.entries(matches).flatMap(([key, answer]) => (answer ? `${key}:${answer}` : []));
  const { id } = await phone.api.request({
    ...PATIENT,
    method: "post",
    url: `/imports/${kind}`,
    params: { ...choices, name, columns: columns?.join(), matches: pairs.join() || undefined },
    headers: { "Content-Type": "application/octet-stream" },
    data: bytes,
  });
  return id;
}

const remove = (id) => phone.api.request({ ...PATIENT, method: "delete", url: `/imports/${id}` });

/** What importing a file would do. The server is told to stop, and to forget it, as soon as it is not wanted. */
export async function previewImport(file, choices, signal) {
  const id = await startImport(file, { ...choices, preview: 1 });
  let report;
  do {
    await pause(ASK_EVERY);
    report = await phone.api.get(`/imports/${id}`);
  } while (report.state === "running" && !signal.aborted);
  await remove(id);
  return report;
}

export async function takeImportBack(id) {
  // A sale or an edit that is still queued here is a use too.
  await phone.sync();
  await remove(id);
  await phone.sync();
}

export async function exportTable(kind, range = {}) {
  await phone.sync();
  const text = await phone.api.request({ ...PATIENT, method: "get", url: `/exports/${kind}.csv`, params: range });
  const name = [...new Set([kind, range.from, range.to])].filter(Boolean).join("_");
  // Decoding drops the byte-order mark, without which Excel garbles accents.
  await handOverCsv(`${name}.csv`, text.replace(/^\ufeff?/, "\ufeff"));
}
