import { setImmediate } from "node:timers/promises";

import { recordsAfter } from "./lookups.js";

const PAGE_LENGTH = 250;

/** Every record of a kind, a page at a time, letting other requests in between. */
export async function* pagesOf(db, businessId, kind) {
  for (let afterId = ""; ;) {
    const page = await recordsAfter(db, businessId, kind, afterId, PAGE_LENGTH);
    if (!page.length) return;
    afterId = page.at(-1).id;
    yield page;
    await setImmediate();
  }
}
