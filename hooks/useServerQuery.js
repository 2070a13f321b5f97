import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { phone } from "../store/phone.js";
import { serverAnswers } from "../store/serverAnswers.js";
import { messageOf } from "./useAction.js";

const progressOf = ({ error, isFetching }) => ({
  error: error && !isFetching ? messageOf(error) : null,
  status: error?.status,
  loading: isFetching,
});

/**
 * The server's answer to GET `route`, as `{ data, error, status, loading, retry }`, asked again on reconnecting.
 * `local` is what the phone already holds, if anything, and saves asking. `afterSync` sends the queue first.
 * Other options are react-query's, such as `enabled` and `refetchInterval`.
 */
export function useServerQuery(route, params = {}, { local, afterSync, enabled = true, ...options } = {}) {
  async function queryFn() {
    if (afterSync && phone.state.getState().queue.length) await phone.sync();
    return phone.api.get(route, params);
  }
  const query = useQuery({ queryKey: [route, params], queryFn, enabled: enabled && !local, ...options }, serverAnswers);
  return { data: local ?? query.data ?? null, ...progressOf(query), retry: () => void query.refetch() };
}

/** The same a page at a time, as `{ pages, more, fetchMore, … }`. `paramsAfter(pages)` says where the next one starts. */
export function useServerPages(route, params, { paramsAfter, ...options }) {
  const query = useInfiniteQuery(
    {
      queryKey: [route, params, "pages"],
      queryFn: ({ pageParam }) => phone.api.get(route, { ...params, ...pageParam }),
      initialPageParam: {},
      getNextPageParam: (last, pages) => (last.more ? paramsAfter(pages) : null),
      ...options,
    },
    serverAnswers,
  );
  return {
    pages: query.data?.pages ?? [],
    more: !query.data || query.hasNextPage,
    ...progressOf(query),
    fetchMore: (how) => query.fetchNextPage(how),
  };
}
