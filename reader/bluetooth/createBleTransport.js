import { BleErrorCode, BleManager } from "react-native-ble-plx";

import { Refusal } from "../../domain/core/refusal.js";
import { readerProblem } from "../problems.js";
import { readerTiming } from "../timing.js";
import { isPermitted, requireBluetooth } from "./access.js";
import { openLink, release } from "./openLink.js";
import { readerProfile } from "./profile.js";

const PROBLEMS = {
  [BleErrorCode.BluetoothUnauthorized]: "bluetooth_denied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetooth_off",
  [BleErrorCode.LocationServicesDisabled]: "location_off",
};
const FAINTEST = -127;

const asProblem = (error) =>
  error instanceof Refusal ? error : readerProblem(PROBLEMS[error.errorCode] ?? "reader_unreachable");

/** Finds readers over Bluetooth LE, and opens a byte stream to one. */
export function createBleTransport({ timing = readerTiming } = {}) {
  let manager = null;
  let search = null;

  // Made on first use, because making it is what opens iOS's permission dialog.
  const getManager = () => (manager ??= new BleManager());

  async function listen(running) {
    await requireBluetooth(getManager);
    const found = new Map();
    const strongestFirst = () => [...found.values()].sort((a, b) => b.rssi - a.rssi);
    let timer;
    try {
      await new Promise((resolve, reject) => {
        running.stop = resolve;
        timer = setTimeout(resolve, timing.scan);
        const onDevice = (error, device) => {
          if (error) return reject(error);
          const name = device.localName ?? device.name ?? "Unnamed device";
          found.set(device.id, { id: device.id, name, rssi: device.rssi ?? FAINTEST });
          running.onFound?.(strongestFirst());
        };
        manager.startDeviceScan([readerProfile.service], null, onDevice).catch(reject);
      });
      return strongestFirst();
    } catch (error) {
      throw asProblem(error);
    } finally {
      clearTimeout(timer);
      await Promise.allSettled([manager.stopDeviceScan()]);
    }
  }

  return {
    isPermitted: () => isPermitted(getManager),

    /** A second scan joins the first, because the library would leak its listener. */
    scan(onFound) {
      search ??= {};
      search.onFound = onFound;
      return (search.result ??= listen(search).finally(() => (search = null)));
    },

    async open(id, handlers) {
      search?.stop?.();
      await requireBluetooth(getManager);
      try {
        return await openLink(manager, await manager.connectToDevice(id, { timeout: timing.connect }), handlers);
      } catch (error) {
        await release(manager, id);
        throw asProblem(error);
      }
    },
  };
}
