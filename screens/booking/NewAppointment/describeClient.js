import { formatPhoneNumber } from "../../../domain/clients/phoneNumber.js";
import { formatDay } from "../../../domain/time/format.js";

/** The lines under a client's name, which tell two of one name apart. */
export function describeClient({ lastVisitAt, phone, email }, business) {
  const visit = lastVisitAt ? `Last visit ${formatDay(lastVisitAt, business, "D MMMM YYYY")}` : "No visits yet";
  return [visit, phone ? formatPhoneNumber(phone, business) : email].filter(Boolean).join("\n");
}
