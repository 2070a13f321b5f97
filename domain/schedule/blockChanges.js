import { z } from "zod";

import { clearable, id, instant, optionalText, text } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { saveFields } from "../core/saveFields.js";
import { formatDayAndTime } from "../time/format.js";
import { toMs } from "../time/units.js";
import { requireOwnSchedule } from "./scheduleAccess.js";
import { watchingAppointments } from "./stranded.js";

// Time off and calendar blocks always save. `appointmentsUnder` finds what they land on.

const period = { start: instant("The start"), end: instant("The end") };
const backwards = (field) => ({ error: "The end must be after the start.", path: [field] });

const deviceEvent = z
  .object({ deviceEventId: text("The event's id", 500), ...period })
  .refine(({ start, end }) => start <= end, backwards("end"));

function* replaceBlocks(ctx, { staffId, from, to, blocks }) {
  // The occurrences of a recurring event share an id, so the times are part of a block's own.
  const wanted = new Map(
    blocks
      .filter(({ start, end }) => start < end && start < to && end > from)
      .map((block) => [deriveId(staffId, block.deviceEventId, block.start, block.end), block]),
  );
  for (const stored of yield* ctx.during("calendarBlocks", toMs(from), toMs(to))) {
    const unchanged = wanted.delete(stored.id);
    if (!unchanged && stored.staffId === staffId) ctx.remove("calendarBlocks", stored.id);
  }
  for (const [id, block] of wanted) ctx.put("calendarBlocks", { id, staffId, ...block });
}

export const blockChanges = {
  "timeOff.save": {
    who: "member",
    input: z
      .object({ id, staffId: id, ...period, note: clearable(optionalText("The note", 500)).optional() })
      .refine(({ start, end }) => start < end, backwards("end")),
    describe: () => "Save time off",
    *apply(ctx, fields) {
      const { name } = yield* ctx.need("staff", fields.staffId);
      requireOwnSchedule(ctx, fields.staffId);
      const existing = yield* ctx.get("timeOff", fields.id);
      if (existing) requireOwnSchedule(ctx, existing.staffId);
      const cause = `${name} has time off from ${formatDayAndTime(fields.start, yield* ctx.business())}.`;
      const where = { cause, staffId: fields.staffId, from: toMs(fields.start), to: toMs(fields.end) };
      yield* watchingAppointments(ctx, where, saveFields(ctx, "timeOff", fields, { defaults: { note: null } }));
    },
  },

  "timeOff.delete": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Remove time off",
    *apply(ctx, data) {
      requireOwnSchedule(ctx, (yield* ctx.need("timeOff", data.id)).staffId);
      ctx.remove("timeOff", data.id);
    },
  },

  "calendarBlocks.replace": {
    who: "member",
    input: z
      .object({
        staffId: id,
        from: instant("The start"),
        to: instant("The end"),
        blocks: z.array(deviceEvent).max(limits.calendarBlocks, `Send at most ${limits.calendarBlocks} events.`),
      })
      .refine(({ from, to }) => from < to, backwards("to")),
    describe: () => "Sync the personal calendar",
    supersedes: ({ staffId, from, to }, { type, data }) =>
      type === "calendarBlocks.replace" &&
      data.staffId === staffId &&
      toMs(from) <= toMs(data.from) &&
      toMs(data.to) <= toMs(to),
    *apply(ctx, { staffId, from, to, blocks }) {
      const { name } = yield* ctx.need("staff", staffId);
      requireOwnSchedule(ctx, staffId);
      const where = { cause: `${name} is busy in their calendar.`, staffId, from: toMs(from), to: toMs(to) };
      yield* watchingAppointments(ctx, where, replaceBlocks(ctx, { staffId, from, to, blocks }));
    },
  },
};
