import { DAY } from "../../domain/time/units.js";

const INVITATIONS = 50;
const CAMPAIGN_MULTIPLE = 5;
// An owner gets an email for each booking request.
const TO_ONE_RECIPIENT = { sms: 50, email: 300 };
const NAMES = { sms: "texts", email: "emails" };

/** The daily quotas that a delivery counts against. Campaigns have their own, so that they never stop a notice. */
export function quotasOf({ settings, sign }, { businessId, channel, bulk, purpose, recipient }) {
  if (settings.localMode) return [];
  const quota = (limit, what, ...whose) => ({
    name: sign("sends", businessId, channel, ...whose),
    limit,
    period: DAY,
    message: `The limit of ${limit} ${what} a day has been reached.`,
  });
  const daily = settings.sendsPerDay[channel];
  if (bulk) return [quota(daily * CAMPAIGN_MULTIPLE, `campaign ${NAMES[channel]}`, "campaigns")];
  return [
    quota(TO_ONE_RECIPIENT[channel], `${NAMES[channel]} to one person`, "to", recipient),
    purpose === "invitation" ? quota(INVITATIONS, "invitations", "invitations") : quota(daily, NAMES[channel]),
  ];
}
