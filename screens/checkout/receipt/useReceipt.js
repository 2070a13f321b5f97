import { useEffect, useState } from "react";

import { receiptOf } from "../../../domain/receipts/receipt.js";
import { messageOf } from "../../../hooks/useAction.js";
import { useOnline } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";

/** `{ receipt, error }`, from the phone's records, or from the server for a sale older than those. */
export function useReceipt(saleId) {
  const held = useQuery(receiptOf, saleId);
  const online = useOnline();
  const [fetched, setFetched] = useState({});
  const missing = !held;

  useEffect(() => {
    if (!missing) return;
    phone.api.get(`/receipts/${encodeURIComponent(saleId)}`).then(
      (receipt) => setFetched({ receipt }),
      (error) => setFetched(({ receipt }) => ({ receipt, error: messageOf(error) })),
    );
  }, [saleId, missing, online]);

  return held ? { receipt: held } : fetched;
}
