import { PermissionsAndroid, Platform } from "react-native";

import { readerProblem } from "../problems.js";

const ANDROID_12 = 31;
const SETTLING = ["Unknown", "Resetting"];
const PROBLEMS = { Unauthorized: "bluetooth_denied", Unsupported: "bluetooth_missing" };

function androidPermissions() {
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

async function holdsAndroidPermissions() {
  return (await Promise.all(androidPermissions().map((name) => PermissionsAndroid.check(name)))).every(Boolean);
}

/** iOS reports Unknown at first, and for as long as its permission dialog is open. */
function settledState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (SETTLING.includes(state)) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

/** Whether Bluetooth is allowed, without asking again. */
export const isPermitted = async (getManager) =>
  (await holdsAndroidPermissions()) && (await settledState(getManager())) !== "Unauthorized";

/** Asks for what this system version needs, and throws a problem unless Bluetooth is ready. */
export async function requireBluetooth(getManager) {
  if (!(await holdsAndroidPermissions())) {
    const answers = Object.values(await PermissionsAndroid.requestMultiple(androidPermissions()));
    if (answers.some((answer) => answer !== PermissionsAndroid.RESULTS.GRANTED))
      throw readerProblem("bluetooth_denied");
  }
  const state = await settledState(getManager());
  if (state !== "PoweredOn") throw readerProblem(PROBLEMS[state] ?? "bluetooth_off");
}
