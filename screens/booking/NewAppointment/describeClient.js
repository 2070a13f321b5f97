import { phoneOf } from "../../../domain/clients/phoneNumber.js";
import { describeVisits } from "../../../domain/schedule/visits.js";

/** The lines under a client's name, which tell two of one name apart. */
export function describeClient(client, business) {
  const { lastVisitAt, noShowCount, email } = client;
  return [describeVisits({ lastVisitAt, noShowCount }, business), phoneOf(client, business) || email]
    .filter(Boolean)
    .join("\n");
}
