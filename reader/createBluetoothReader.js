import { createBleTransport } from "./bluetooth/createBleTransport.js";
import { createNexoReader } from "./nexo/createNexoReader.js";

/** The real CardReader: nexo messages over Bluetooth LE. `options` are `{ newId, now, timing }`. */
export const createBluetoothReader = (options) =>
  createNexoReader({ ...options, transport: createBleTransport(options) });
