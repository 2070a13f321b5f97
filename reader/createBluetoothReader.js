import { NativeModules } from "react-native";

import { createBleTransport } from "./bluetooth/createBleTransport.js";
import { createNexoReader } from "./nexo/createNexoReader.js";

/** The CardReader for nexo over Bluetooth LE, or null in Expo Go. `options` are `{ newId, now, timing }`. */
export const createBluetoothReader = (options) =>
  NativeModules.BlePlx ? createNexoReader({ ...options, transport: createBleTransport(options) }) : null;
