import { Buffer } from "buffer";

import { readerProblem } from "../problems.js";
import { readerProfile as profile } from "./profile.js";

const WANTED_MTU = 517;
const ATT_HEADER = 3;
const LARGEST_WRITE = 512;

/**
 * Makes a byte stream of a connected device. `write` never rejects: a failed chunk closes the link,
 * since the reader would take the next frame for the rest of this one.
 */
export async function openLink(manager, device, { onBytes, onClose }) {
  const { id } = device;
  // Where the request is refused, the size agreed on connecting still works.
  const { mtu } = await manager.requestMTUForDevice(id, WANTED_MTU).catch(() => device);
  const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  if (!serviceUUIDs.includes(profile.service)) throw readerProblem("not_a_reader");

  const chunkSize = Math.min(mtu - ATT_HEADER, LARGEST_WRITE);
  let open = true;
  let writing = Promise.resolve();

  const subscriptions = [
    manager.onDeviceDisconnected(id, close),
    manager.monitorCharacteristicForDevice(id, profile.service, profile.notify, (error, characteristic) => {
      if (error) close();
      else if (open) onBytes(Buffer.from(characteristic.value ?? "", "base64"));
    }),
  ];

  async function close() {
    if (!open) return;
    open = false;
    for (const subscription of subscriptions) subscription.remove();
    const released = release(manager, id);
    onClose();
    await released;
  }

  async function writeChunks(frame) {
    for (let at = 0; open && at < frame.length; at += chunkSize) {
      const chunk = frame.toString("base64", at, at + chunkSize);
      await manager.writeCharacteristicWithResponseForDevice(id, profile.service, profile.write, chunk);
    }
  }

  async function readBattery() {
    const { value } = await manager.readCharacteristicForDevice(id, profile.batteryService, profile.batteryLevel);
    const [level] = Buffer.from(value, "base64");
    return level <= 100 ? level : null;
  }

  return {
    close,
    write: (frame) => (writing = writing.then(() => writeChunks(frame)).catch(close)),
    battery: () => readBattery().catch(() => null),
  };
}

/** Ends a connection. The library rejects when it has already ended, which is as good. */
export const release = (manager, id) => Promise.allSettled([manager.cancelDeviceConnection(id)]);
