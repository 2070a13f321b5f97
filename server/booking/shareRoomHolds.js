import { isDeepStrictEqual } from "node:util";

import { roomHoldOf } from "../../domain/schedule/rooms.js";

/** A reaction: lets staff, who get only their own appointments, see when a room is busy. */
export async function shareRoomHolds({ ctx, run }) {
  for (const { kind, before, after } of ctx.writes) {
    if (kind !== "appointments") continue;
    const [previous, hold] = [roomHoldOf(before), roomHoldOf(after)];
    if (isDeepStrictEqual(previous, hold)) continue;
    if (hold) ctx.put("resourceHolds", hold);
    else if (await run(ctx.get("resourceHolds", previous.id))) ctx.remove("resourceHolds", previous.id);
  }
}
