import assert from "node:assert/strict";
import { test } from "node:test";

import { chooseNetworkAddress, phoneSettings } from "./networkAddress.js";

const interfaces = (byName) =>
  Object.fromEntries(Object.entries(byName).map(([name, address]) => [name, [{ address }]]));

test("the Wi-Fi's address is chosen over loopback, containers and tunnels", () => {
  const found = interfaces({ lo: "127.0.0.1", docker0: "172.17.0.1", utun3: "10.8.0.2", en0: "192.168.1.20" });
  assert.equal(chooseNetworkAddress(found), "192.168.1.20");
});

test("a public address is never chosen", () => {
  assert.equal(chooseNetworkAddress(interfaces({ lo: "127.0.0.1", eth0: "203.0.113.7" })), null);
});

test("a phone's server is local mode with its own data and rate limits on", () => {
  const settings = phoneSettings({ DATA_DIR: "data", DATABASE_URL: "postgres://db/real" }, "192.168.1.20");
  assert.deepEqual([settings.localMode, settings.rateLimits, settings.databaseUrl], [true, true, null]);
  assert.match(settings.dataDir, /data-phone$/);
});
