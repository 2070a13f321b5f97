import { applyChange, openChange } from "../../domain/applyChange.js";
import { ChangeContext } from "../../domain/core/ChangeContext.js";
import { isPartialOnPhone } from "../../domain/core/kinds.js";
import { runSync } from "../../domain/core/RecordReader.js";

const needsServerData = (error) =>
  error.code === "not_found" && error.details?.kind && isPartialOnPhone(error.details.kind);

/** The writes that a change makes to the phone's `tables`, or none when only the server can tell. */
export function dryRun(tables, change, setting) {
  const { id: changeId, at } = openChange(change, setting.now);
  const ctx = new ChangeContext({ ...setting, onServer: false, changeId, at });
  try {
    runSync(applyChange(ctx, change), tables.answer);
  } catch (error) {
    if (needsServerData(error)) return [];
    throw error;
  }
  return ctx.writes;
}
