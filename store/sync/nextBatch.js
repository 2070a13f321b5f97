import { changeDefinitions } from "../../domain/changes.js";
import { limits } from "../../domain/core/limits.js";
import { amendsAppointment, booksAppointment } from "../../domain/schedule/amendments.js";
import { idsIn } from "./idsIn.js";

// Keeps a batch of large changes well under the server's body limit.
const BATCH_CHARACTERS = limits.bodyBytes / 4;

/** Whether a booking might fare otherwise after this, as after a new price, a member leaving or time off. */
const altersTheGround = ({ type, data }) =>
  changeDefinitions[type]?.who !== "member" ||
  data.override ||
  type === "timeOff.save" ||
  type === "calendarBlocks.replace";

/**
 * Gathers into one run each booking or move and the later changes of mind about it, so that only the
 * outcome is judged and told to the client. A run takes the place of its last change. It stops gathering
 * at whatever may rely on it as it then stood.
 */
function inRuns(entries) {
  const runs = new Set();
  const gathering = new Map();
  let previous = null;
  const close = (run) => run?.ids.forEach((id) => gathering.get(id) === run && gathering.delete(id));

  for (const { change, creates } of entries) {
    const isFull = runs.size >= limits.changesPerBatch;
    if (isFull && !gathering.size) break;
    const [books, amends] = [booksAppointment(change), amendsAppointment(change)];
    const joined = amends && gathering.get(change.data.id);
    const run = joined || { changes: [], books, ids: books ? creates : [change.data.id] };

    if (gathering.size && !joined) for (const id of idsIn(change)) close(gathering.get(id));
    if (altersTheGround(change)) gathering.clear();
    // A move frees a time, which the next change may have taken.
    if (previous !== run && !previous?.books) close(previous);
    previous = run;
    if (books || amends) for (const id of run.ids) gathering.set(id, run);
    run.changes.push(change);
    runs.delete(run);
    runs.add(run);
  }
  return runs;
}

/** The changes to send next, of the unsent `entries`. */
export function nextBatch(entries) {
  const batch = [];
  let characters = 0;
  for (const { changes } of inRuns(entries)) {
    characters += JSON.stringify(changes).length;
    const fits = batch.length + changes.length <= limits.changesPerBatch && characters < BATCH_CHARACTERS;
    if (batch.length && !fits) break;
    for (const change of changes) batch.push(change === changes.at(-1) ? change : { ...change, withNext: true });
  }
  return batch.slice(0, limits.changesPerBatch);
}
