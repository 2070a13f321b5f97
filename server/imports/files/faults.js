import { limits } from "../../../domain/core/limits.js";
import { Refusal } from "../../../domain/core/refusal.js";

/** Why a whole file is refused. */
export const fileFault = (code, message) => new Refusal(422, code, message);

export const unreadableFile = (message) => fileFault("unreadable_file", message);

export const tooManyRows = () =>
  fileFault(
    "too_large",
    `A file can have at most ${limits.importRows.toLocaleString("en")} rows. Split it, and import each part.`,
  );
