import { createAccounts } from "./accounts.js";
import { addDayBooks, createSaleWords } from "./books.js";
import { maskStoredCardNumbers } from "./cardNumbers.js";
import { addEndings, unsubscribeAddresses } from "./consent.js";
import { createDays } from "./days.js";
import { createDeliveries } from "./deliveries.js";
import { createImages, scheduleUnusedImages } from "./images.js";
import { createImports } from "./imports.js";
import { createJobs } from "./jobs.js";
import { dateReviews, indexLongSpans, indexSalesSearch } from "./listings.js";
import { createPasskeys } from "./passkeys.js";
import { createRecords, createSocketAttachments } from "./records.js";
import { addKeyColumns, reindex } from "./reindex.js";
import { watchWaitingRequests } from "./requests.js";
import { addDeliveryLanes, createQuotas, dateAppliedChanges, indexHeldSends, keepCodesByCaller } from "./upkeep.js";
import { recountVisits } from "./visits.js";

/** Applied in name order. A released migration never changes; add another. */
export function migrations(engine) {
  const steps = {
    "001-accounts": createAccounts,
    "002-records": createRecords,
    "003-deliveries": createDeliveries,
    "004-socket-attachments": createSocketAttachments,
    "005-images": createImages,
    "006-passkeys": createPasskeys,
    "007-jobs": createJobs,
    "008-days": createDays,
    "009-sales-search": indexSalesSearch,
    "010-review-dates": dateReviews,
    "011-unused-images": scheduleUnusedImages,
    "012-long-spans": indexLongSpans,
    "013-key-columns": addKeyColumns,
    "014-endings": addEndings,
    "015-unsubscribed-addresses": unsubscribeAddresses,
    "016-notifications-by-record": reindex("notifications"),
    "017-balances-held": reindex("giftCards", "clientPackages"),
    "018-day-books": addDayBooks,
    "019-sale-words": createSaleWords,
    "020-quotas": createQuotas,
    "021-delivery-lanes": addDeliveryLanes,
    "022-codes-by-caller": keepCodesByCaller,
    "023-change-dates": dateAppliedChanges,
    "024-waiting-requests": watchWaitingRequests,
    "025-card-numbers": maskStoredCardNumbers,
    "026-held-sends": indexHeldSends,
    "027-imports": createImports,
    "028-visits": recountVisits,
  };
  return Object.fromEntries(Object.entries(steps).map(([name, step]) => [name, { up: (db) => step(db, engine) }]));
}
