import { bookableStaff } from "../../domain/business/queries.js";
import { limits } from "../../domain/core/limits.js";
import { isDate } from "../../domain/schedule/agenda/periods.js";
import { PARTS_OF_DAY } from "../../domain/schedule/findTime.js";
import { WEEKDAYS } from "../../domain/time/dates.js";

/** What a route's params ask for, without anything that the business does not have. */
export function* choicesFrom(db, params) {
  const serviceIds = [];
  for (const id of params.serviceIds?.split(",", limits.servicesPerVisit) ?? []) {
    if (yield* db.get("services", id)) serviceIds.push(id);
  }
  return {
    serviceIds,
    clientId: (yield* db.get("clients", params.clientId))?.id,
    staffId: (yield* bookableStaff(db)).find(({ id }) => id === params.staffId)?.id ?? null,
    weekdays: WEEKDAYS.filter((day) => params.weekdays?.includes(day)),
    partOfDay: Object.keys(PARTS_OF_DAY).find((part) => part === params.partOfDay) ?? null,
    from: [params.from, params.date].find(isDate),
    to: [params.to, params.date].find(isDate),
  };
}

/** The reverse, with lists joined by commas. */
export const paramsOf = (choices) =>
  Object.fromEntries(
    Object.entries(choices)
      .map(([name, value]) => [name, String(value ?? "")])
      .filter(([, text]) => text),
  );
