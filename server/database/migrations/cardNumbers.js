import { withoutCardNumbers } from "../../../domain/core/cardNumbers.js";
import { rewriteRecord, storedRecords } from "./storedRecords.js";

/** A card's number could once be typed as an approval code or a check's number. */
export async function maskStoredCardNumbers(db) {
  for (const kind of ["payments", "refunds"]) {
    for await (const record of storedRecords(db, kind)) {
      const masked = withoutCardNumbers(record);
      if (JSON.stringify(masked) !== JSON.stringify(record)) await rewriteRecord(db, kind, masked);
    }
  }
}
