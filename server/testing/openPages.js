import { clientLink } from "../pages/clientLink.js";
import { startSalonOnClock } from "./startSalonOnClock.js";
import { newId } from "./testClient.js";

export const FRIDAY = "2027-06-04T14:00:00.000Z";

/** A `startSalonOnClock` with short ways to use its public pages. `ask` requests Friday at 10:00. */
export async function openPages(t, business) {
  const salon = await startSalonOnClock(t, business);
  const { request, services } = salon.server;
  const home = `/book/${salon.business.id}`;
  const post = (path, fields) => request("POST", path, new URLSearchParams(fields));
  return Object.assign(salon, {
    home,
    post,
    get: (path) => request("GET", path),
    linkOf: (client) => new URL(clientLink(services, { ...client, businessId: salon.business.id })).pathname,
    ask: (fields, { base = home, source = "marketplace" } = {}) =>
      post(`${base}/time?serviceId=${salon.service.id}&date=2027-06-04&source=${source}`, {
        attempt: newId(),
        start: FRIDAY,
        ...fields,
      }),
  });
}
