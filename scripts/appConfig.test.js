import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { EXPO_ENV, ROOT } from "./run.js";

const env = { ...process.env, ...EXPO_ENV, SERVER_URL: "https://salon.example.com" };
const command = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
const config = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, env, encoding: "utf8" }));
const { ios, android } = config._internal.modResults;

test("iOS gives a reason for each permission, and a release allows no plain HTTP", () => {
  const asked = Object.keys(ios.infoPlist).flatMap((key) => key.match(/^NS(\w+)UsageDescription$/)?.[1] ?? []);
  assert.deepEqual(asked.sort(), [
    "BluetoothAlways",
    "Calendars",
    "CalendarsFullAccess",
    "Camera",
    "FaceID",
    "LocalNetwork",
    "PhotoLibrary",
  ]);
  assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /card terminal/);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

const ANDROID_PERMISSIONS = [
  "INTERNET",
  "CAMERA",
  // expo-calendar counts access as granted only with both.
  ...["READ_CALENDAR", "WRITE_CALENDAR"],
  // The card reader, from Android 12 and before it.
  ...["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"],
  ...["BLUETOOTH", "BLUETOOTH_ADMIN", "ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"],
  // Taking a photo before Android 10.
  ...["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"],
];

test("Android asks only for the permissions that it uses", () => {
  const { manifest } = android.manifest;
  const asked = [...manifest["uses-permission"], ...manifest["uses-permission-sdk-23"]]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].split(".").at(-1));
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS.toSorted());
});

test("the app has its name and splash on both platforms, and phones stay upright", () => {
  assert.deepEqual(
    [ios.infoPlist.CFBundleDisplayName, ios.infoPlist.UILaunchStoryboardName],
    ["Chairside", "SplashScreen"],
  );
  assert.ok(!ios.infoPlist.UISupportedInterfaceOrientations.join().includes("Landscape"));
  assert.equal(android.strings.resources.string.find(({ $ }) => $.name === "app_name")._, "Chairside");
  const [{ $: activity }] = android.manifest.manifest.application[0].activity;
  assert.deepEqual(
    [activity["android:theme"], activity["android:screenOrientation"]],
    ["@style/Theme.App.SplashScreen", "portrait"],
  );
});

test("both platforms keep the light theme", () => {
  const style = android.strings.resources.string.find(({ $ }) => $.name === "expo_system_ui_user_interface_style");
  assert.deepEqual([ios.infoPlist.UIUserInterfaceStyle, style._], ["Light", "light"]);
});

test("the app has the package's version", () => {
  assert.equal(config.version, JSON.parse(readFileSync(`${ROOT}/package.json`)).version);
});

test("Android gives the cache room", () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value, "512");
});

test("a built app knows its server", () => {
  assert.equal(config.extra.serverUrl, "https://salon.example.com");
  assert.deepEqual(config.ios.associatedDomains, ["webcredentials:salon.example.com"]);
});
