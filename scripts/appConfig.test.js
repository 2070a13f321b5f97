import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import { EXPO_ENV, ROOT } from "./run.js";

const env = { ...process.env, ...EXPO_ENV, SERVER_URL: "https://salon.example.com" };
const command = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
const config = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, env, encoding: "utf8" }));
const { ios, android } = config._internal.modResults;

test("iOS gives a reason for each permission, and a release allows no plain HTTP", () => {
  const asked = Object.keys(ios.infoPlist).flatMap((key) => key.match(/^NS(\w+)UsageDescription$/)?.[1] ?? []);
  // LocalNetwork belongs to the development launcher.
  assert.deepEqual(asked.sort(), [
    "BluetoothAlways",
    "Calendars",
    "CalendarsFullAccess",
    "Camera",
    "LocalNetwork",
    "PhotoLibrary",
  ]);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test("Android asks for no microphone or overlay, and gives the cache room", () => {
  const removed = android.manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] === "remove");
  assert.deepEqual(removed.map(({ $ }) => $["android:name"].split(".").at(-1)).sort(), [
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
  ]);
  assert.equal(android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value, "512");
});

test("a built app knows its server", () => {
  assert.equal(config.extra.serverUrl, "https://salon.example.com");
  assert.deepEqual(config.ios.associatedDomains, ["webcredentials:salon.example.com"]);
});
