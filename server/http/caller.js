import proxyAddress from "@fastify/proxy-addr";
import { normalizeIP } from "@fastify/rate-limit";

// Some proxies write 203.0.113.7:51234 or [2001:db8::7]:51234, and the port changes with each connection.
const withoutPort = (address = "") => address.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2");

/**
 * Gives `(rawRequest) => address`: the caller's network address, an IPv6 one cut to its /64.
 * X-Forwarded-For is believed only as far as it was written by the trusted proxies.
 */
export function identifyCallers({ trustedProxies, publicUrl }, log) {
  const isTrusted = proxyAddress.compile(trustedProxies);
  let warned = !publicUrl;
  return (request) => {
    const peer = request.socket.remoteAddress;
    if (!warned && request.headers["x-forwarded-for"] && !isTrusted(peer)) {
      warned = true;
      log.warn(`X-Forwarded-For from ${peer} is ignored. If that is your proxy, add it to TRUSTED_PROXIES.`);
    }
    return normalizeIP(withoutPort(proxyAddress(request, (hop) => isTrusted(withoutPort(hop)))));
  };
}
