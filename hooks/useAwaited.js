import { awaitedFor } from "../store/checkout/awaited.js";
import { usePhoneState } from "./usePhoneState.js";

/** The change to a sale, refund or deposit that the server has not answered yet, if any. */
export const useAwaited = (id) => usePhoneState((state) => awaitedFor(state.queue, id));
