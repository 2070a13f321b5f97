import { readSettings } from "../server/settings.js";
import { PRIVATE_RANGES } from "../utils/privateRanges.js";

const VIRTUAL = /^(docker|br-|veth|virbr|vboxnet|vmnet|vEthernet|utun|tun|tap|wg|tailscale|zt)/i;

/** The address that a phone on the same Wi-Fi can reach, from `os.networkInterfaces()`. Never a public one. */
export function chooseNetworkAddress(interfaces) {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, list]) => list.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0] ?? null;
}

/** Local mode, opened to the network: its own data, and rate limits on. */
export const phoneSettings = (env, networkHost) => ({
  ...readSettings({ ...env, PUBLIC_URL: "", DATABASE_URL: "", DATA_DIR: "data-phone" }),
  host: "0.0.0.0",
  networkHost,
  rateLimits: true,
});
