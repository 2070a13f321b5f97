import { kinds } from "../../domain/core/kinds.js";
import { dateOf, rangeOfDates } from "../../domain/time/zone.js";
import { shardOf } from "./Table.js";

const ON_THE_SCHEDULE = ["appointments", "calendarBlocks", "messageThreads", "notifications"];

function* todaysClientIds(db, now) {
  const business = yield* db.get("businesses", db.businessId);
  if (!business) return [];
  const today = dateOf(now, business.timeZone);
  const appointments = yield* db.during("appointments", ...rangeOfDates(today, today, business.timeZone));
  return appointments.flatMap(({ clientId }) => clientId ?? []);
}

/** Reads only the shards that today's schedule shows. Gives false when one is damaged. */
export async function readForSchedule(replica) {
  const { cache } = replica;
  if (!(await cache.read((kind) => !kinds[kind].large || ON_THE_SCHEDULE.includes(kind)))) return false;
  const shards = new Set(replica.read(todaysClientIds, [replica.now()]).map((id) => shardOf("clients", id)));
  return cache.read((kind, shard) => shards.has(shard));
}
