import { askedToStop } from "../../domain/marketing/consent.js";
import { formatDay } from "../../domain/time/format.js";

const MESSAGES = { email: "emails", sms: "texts" };

export function describeConsent(client, business) {
  if (askedToStop(client)) return `Unsubscribed on ${formatDay(client.unsubscribedAt, business, "D MMM YYYY")}`;
  const stopped = (client.unsubscribedFrom ?? []).map((channel) => MESSAGES[channel]).join(" and ");
  if (stopped) return `Unsubscribed from ${stopped}`;
  return client.marketingOptIn ? "Agrees to marketing" : "No marketing";
}
