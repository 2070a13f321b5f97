import { onlineManager, QueryClient } from "@tanstack/react-query";

import { may } from "../domain/core/capabilities.js";

/** What screens have asked the server for. An answer is kept only while it is shown, so no old figure comes back. */
export function createServerAnswers(phone) {
  const answers = new QueryClient({
    // Asking is how the phone finds out that it is online again.
    defaultOptions: { queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: 0 } },
  });
  answers.mount();

  phone.state.subscribe(({ online, user, role, local }, before) => {
    if (online !== before.online) onlineManager.setOnline(online);
    if (user?.id !== before.user?.id) answers.clear();
    else if (role !== before.role) {
      answers.resetQueries();
      if (local.analytics && !may({ role }, "seeReports")) phone.setLocal("analytics", null).catch(console.warn);
    }
  });
  return answers;
}
