import { z } from "zod";

import { appointmentsBefore } from "../../domain/clients/history.js";
import { id, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { DAY, toIso } from "../../domain/time/units.js";

const PAGE_LENGTH = 30;

const historyRequest = z.object({ id, offset: z.coerce.number().int().min(0).default(0) });

/** The part of a client's history that is too old to be on a phone, a page at a time. */
export function clientRoutes(app, { records, now }) {
  app.get("/clients/:id/history", { config: { access: "member" } }, async ({ actor, params, query }) => {
    const { id: clientId, offset } = parseInput(historyRequest, { ...query, ...params });
    const before = toIso(now() - limits.historyDaysOnPhone * DAY);
    const older = await records.read(actor.businessId, appointmentsBefore, actor, clientId, before);
    return { appointments: older.slice(offset, offset + PAGE_LENGTH), more: older.length > offset + PAGE_LENGTH };
  });
}
