import axios from "axios";

import { CHANGES_MEDIA_TYPE, PROTOCOL, PROTOCOL_HEADER, serverTooOld } from "../domain/core/protocol.js";
import { Refusal } from "../domain/core/refusal.js";

const TIMEOUT = 15_000;
const SLOW_AFTER = 1000;

export const connectionNeeded = () =>
  new Refusal(
    0,
    "connection_needed",
    "Connection needed. The server can't be reached, so check the Wi-Fi and try again.",
  );

/**
 * The one HTTP client. A call gives the response's body or throws a Refusal. `onLink` hears
 * `{ online }` after each call, and `{ slow }` while one has been waiting for over a second, unless it `isLong`.
 */
export function createApi({ baseURL, adapter, getToken, onLink, onUnauthorized }) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT,
    headers: { [PROTOCOL_HEADER]: PROTOCOL },
    ...(adapter && { adapter }),
  });
  const authorization = () => (getToken() ? { Authorization: `Bearer ${getToken()}` } : {});
  const slowCalls = new Set();

  async function request(config) {
    const token = getToken();
    const timer = config.isLong
      ? undefined
      : setTimeout(() => onLink({ slow: slowCalls.add(config).size > 0 }), SLOW_AFTER);
    try {
      const { data } = await client.request({ ...config, headers: { ...authorization(), ...config.headers } });
      onLink({ online: true });
      return data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      // An answer without our error body comes from something in between, such as a proxy.
      const { status, data: body } = error.response ?? {};
      const fromServer = Boolean(body?.error?.code);
      onLink({ online: fromServer });
      if (!fromServer) throw connectionNeeded();
      if (status === 401 && token && token === getToken()) onUnauthorized(config.url);
      throw Object.assign(new Refusal(status, body.error.code, body.error.message, body.error), { body });
    } finally {
      clearTimeout(timer);
      if (slowCalls.delete(config)) onLink({ slow: slowCalls.size > 0 });
    }
  }

  return {
    request,
    authorization,
    get: (url, params) => request({ method: "get", url, params }),
    post: (url, data = {}) => request({ method: "post", url, data }),
    async sendChanges(changes) {
      const headers = { "Content-Type": CHANGES_MEDIA_TYPE };
      try {
        return await request({ method: "post", url: "/changes", data: { changes }, headers });
      } catch (error) {
        throw error.status === 415 ? serverTooOld() : error;
      }
    },
  };
}
