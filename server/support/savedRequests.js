import { storedRecords } from "../database/migrations/storedRecords.js";
import { withDatabase } from "../database/withDatabase.js";
import { readRecords } from "../records/lookups.js";
import { emailOf } from "./supportRoutes.js";

// A terminal would obey these.
const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;

/** Every demo request and piece of feedback, oldest first, as text for the operator. */
export const savedRequests = (settings) =>
  withDatabase(settings, async ({ db }) => {
    const entries = [];
    for await (const request of storedRecords(db, "supportRequests")) {
      const business = await readRecords(db, request.businessId, (reader) => reader.business());
      const { subject, text } = emailOf({ ...request, businessName: business.name });
      entries.push(`${request.createdAt}  ${subject}\n${text}`.replace(CONTROL_CHARACTERS, " "));
    }
    return entries.sort().join("\n\n") || "There are no demo requests or feedback.";
  });
