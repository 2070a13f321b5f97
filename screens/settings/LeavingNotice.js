import Notice from "../../components/Notice.js";
import { countOf } from "../../domain/core/words.js";
import { expectedAppointments } from "../../domain/schedule/stranded.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";

/** What follows from taking a member off the team. */
export default function LeavingNotice({ staffId }) {
  const { length } = useQuery(expectedAppointments, useNow(), { staffId });
  const booked = length
    ? ` They have ${countOf(length, "appointment")} ahead, which will be listed for you to move.`
    : "";
  return <Notice tone="warning" message={`Saving signs them out at once.${booked}`} />;
}
