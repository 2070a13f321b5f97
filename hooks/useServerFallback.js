import { useEffect, useState } from "react";

import { phone } from "../store/phone.js";
import { messageOf } from "./useAction.js";
import { useOnline } from "./usePhoneState.js";

/**
 * Gives `{ data, error, retry }`: what the phone holds, or when `local` is null, the server's answer
 * to `route`. It asks again on reconnecting.
 */
export function useServerFallback(local, route, params = {}) {
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const request = local ? null : JSON.stringify([route, params]);

  useEffect(() => {
    if (!request) return undefined;
    let wanted = true;
    phone.api.get(...JSON.parse(request)).then(
      (data) => wanted && setOutcome({ request, data }),
      (error) => wanted && setOutcome({ request, error: messageOf(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [request, online, tries]);

  const { data, error } = outcome?.request === request ? outcome : {};
  return { data: local ?? data ?? null, error, retry: () => setTries(tries + 1) };
}
