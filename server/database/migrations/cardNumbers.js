import { withoutCardNumbers } from "../../../domain/core/cardNumbers.js";
import { storedRecords } from "./storedRecords.js";

/** A card's number could once be typed as an approval code or a check's number. */
export async function maskStoredCardNumbers(db) {
  for (const kind of ["payments", "refunds"]) {
    for await (const record of storedRecords(db, kind)) {
      const body = JSON.stringify(withoutCardNumbers(record));
      if (body === JSON.stringify(record)) continue;
      await db
        .updateTable("records")
        .set({ body })
        .where((eb) => eb.and({ businessId: record.businessId, kind, id: record.id }))
        .execute();
    }
  }
}
