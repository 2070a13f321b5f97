import { onlineManager, QueryClient } from "@tanstack/react-query";

import { may } from "../domain/core/capabilities.js";
import { phone } from "./phone.js";

/** What screens have asked the server for. An answer is kept only while it is shown, so no old figure comes back. */
export const serverAnswers = new QueryClient({
  // Asking is how the phone finds out that it is online again.
  defaultOptions: { queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: 0 } },
});
serverAnswers.mount();

phone.state.subscribe(({ online, user, role, local }, before) => {
  if (online !== before.online) onlineManager.setOnline(online);
  if (user?.id !== before.user?.id) serverAnswers.clear();
  else if (role !== before.role) {
    serverAnswers.resetQueries();
    if (local.analytics && !may({ role }, "seeReports")) phone.setLocal("analytics", null).catch(console.warn);
  }
});
