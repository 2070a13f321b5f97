import { useEffect, useRef } from "react";
import { toast } from "sonner-native";

import { latestArrivalFor } from "../../domain/notifications/queries.js";
import { toIso } from "../../domain/time/units.js";
import { useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

const SHOWN_FOR = 10_000;

/** Tells a member, over any screen, that the desk has marked their client as arrived. */
export default function ArrivalAlert() {
  const arrival = useQuery(latestArrivalFor, useMe()?.id);
  const heardUntil = useRef(null);

  useEffect(() => {
    heardUntil.current = heardUntil.current ?? toIso(phone.now());
    if (!arrival || arrival.createdAt <= heardUntil.current) return;
    heardUntil.current = arrival.createdAt;
    toast.info(arrival.text, { duration: SHOWN_FOR });
  }, [arrival]);

  return null;
}
