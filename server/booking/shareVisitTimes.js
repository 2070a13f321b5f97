import { isDeepStrictEqual } from "node:util";

import { byStart, holdsTime } from "../../domain/schedule/heldTime.js";

function keepParts(ctx, appointment, visit) {
  const colleagueParts = visit
    .filter((part) => part.staffId !== appointment.staffId && holdsTime(part))
    .sort(byStart)
    .map(({ staffId, start, end }) => ({ staffId, start, end }));
  if (!isDeepStrictEqual(colleagueParts, appointment.colleagueParts ?? [])) {
    ctx.put("appointments", { ...appointment, colleagueParts });
  }
}

/** A reaction: staff get only their own appointments, so each part of a visit says when its colleagues' parts are. */
export async function shareVisitTimes({ ctx, run }) {
  const writes = ctx.writes.filter(({ kind }) => kind === "appointments");
  for (const { before, after } of writes) if (before?.visitId && after && !after.visitId) keepParts(ctx, after, []);
  for (const visitId of new Set(writes.map(({ before, after }) => before?.visitId ?? after?.visitId))) {
    const visit = visitId ? await run(ctx.find("appointments", "visitId", visitId)) : [];
    for (const part of visit) keepParts(ctx, part, visit);
  }
}
