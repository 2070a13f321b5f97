import { useEffect, useState } from "react";

import { phone } from "../store/phone.js";
import { messageOf } from "./useAction.js";
import { useOnline } from "./usePhoneState.js";

/** A client's appointments that are too old for the phone to hold, fetched a page at a time. */
export function useOlderVisits(clientId) {
  const online = useOnline();
  const [fetched, setFetched] = useState({ appointments: [], more: true });
  const [wanted, setWanted] = useState(true);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!wanted || !online) return undefined;
    let current = true;
    function settle(update) {
      if (!current) return;
      update();
      setWanted(false);
    }
    const { appointments } = fetched;
    phone.api.get(`/clients/${clientId}/history`, { offset: appointments.length }).then(
      (page) => settle(() => setFetched({ ...page, appointments: [...appointments, ...page.appointments] })),
      // The server has no history for a client who is still in the queue.
      (fault) =>
        settle(() => (fault.status === 404 ? setFetched({ appointments, more: false }) : setError(messageOf(fault)))),
    );
    return () => void (current = false);
  }, [clientId, fetched, online, wanted]);

  function fetchMore() {
    setError(null);
    setWanted(true);
  }

  return { ...fetched, loading: wanted && online, error, fetchMore };
}
