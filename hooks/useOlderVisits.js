import { useServerPages } from "./useServerQuery.js";

const visitsIn = (pages) => pages.flatMap((page) => page.appointments);
const paramsAfter = (pages) => ({ offset: visitsIn(pages).length });

/** A client's appointments that are too old for the phone to hold, fetched a page at a time. */
export function useOlderVisits(clientId) {
  const { pages, more, status, fetchMore, ...progress } = useServerPages(
    `/clients/${clientId}/history`,
    {},
    { paramsAfter },
  );
  // The server has no history for a client who is still in the queue.
  return { ...progress, appointments: visitsIn(pages), more: more && status !== 404, fetchMore: () => fetchMore() };
}
