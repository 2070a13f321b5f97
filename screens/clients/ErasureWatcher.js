import { useEffect } from "react";

import { useLocal } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { forgetPhotos } from "../../utils/forgetPhotos.js";

function* countErasures(db) {
  return (yield* db.all("formerClients")).filter(({ erasedAt }) => erasedAt).length;
}

async function dropCopies(erasures) {
  await Promise.all([forgetPhotos(), phone.setLocal("analytics", null)]);
  await phone.setLocal("erasuresSeen", erasures);
}

/** A sync removes an erased client's records. This drops the copies outside them: photos, and the kept report. */
export default function ErasureWatcher() {
  const erasures = useQuery(countErasures);
  const seen = useLocal("erasuresSeen") ?? 0;
  useEffect(() => {
    if (erasures !== seen) dropCopies(erasures).catch(console.warn);
  }, [erasures, seen]);
  return null;
}
