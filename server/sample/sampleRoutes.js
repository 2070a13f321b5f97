import { randomUUID } from "node:crypto";

import { z } from "zod";

import { businessBasics } from "../../domain/administration/businessChanges.js";
import { parseInput } from "../../domain/core/fields.js";
import { requestBooking } from "../../domain/presence/outsideBooking.js";
import { toIso } from "../../domain/time/units.js";
import { findActor, startSession, userOf } from "../auth/sessions.js";
import { applyChanges } from "../sync/applyChanges.js";
import { addOutsideHistory } from "./addOutsideHistory.js";
import { addSampleReplies } from "./planMessages.js";
import { planSampleSalon } from "./planSampleSalon.js";

const sampleRequest = z.object({ timeZone: businessBasics.shape.timeZone.default("America/New_York") });

/** In local mode, makes a fresh sample salon through the real change path and signs its owner in. */
export function sampleRoutes(app, services) {
  if (!services.settings.localMode) return;

  app.post("/auth/sample", { config: { access: "public", perMinute: 5 } }, async ({ body }) => {
    const { timeZone } = parseInput(sampleRequest, body ?? {});
    const { token } = await startSession(services, `sample-${randomUUID().slice(0, 8)}@example.com`);
    const now = services.now();
    const plan = planSampleSalon({ now, timeZone });
    const changes = plan.changes.map(({ type, data, at = now }) => ({
      id: randomUUID(),
      type,
      updatedAt: toIso(at),
      data,
    }));
    const { refusal } = await applyChanges(services, await findActor(services, token), changes, { sample: true });
    if (refusal) throw new Error(`The sample salon was refused: ${refusal.message}`);
    const owner = await findActor(services, token);
    for (const request of plan.requests)
      await services.records.write(owner.businessId, (ctx) => requestBooking(ctx, request));
    await services.records.write(owner.businessId, addSampleReplies);
    const booked = changes.filter(({ type }) => type === "appointment.book").map(({ data }) => data.id);
    await services.records.write(owner.businessId, (ctx) => addOutsideHistory(ctx, booked));
    return { token, user: userOf(owner) };
  });
}
