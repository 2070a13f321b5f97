// Stands in for the native half of react-native-ble-plx. Import it before anything that loads the library.
import { Buffer } from "buffer";
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from "react-native";

import { SimulatedReader } from "./SimulatedReader.js";

const UART = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const UART_WRITE = "6e400002-b5a3-f393-e0a9-e50e24dcca9e";
const UART_NOTIFY = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";
const CODES = {
  cancelled: 2,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  writeFailed: 401,
  noCharacteristic: 404,
};

const nativeError = (name) => new Error(JSON.stringify({ errorCode: CODES[name] }));
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

/** One nearby device. `onByte` runs for each byte that crosses the link, and may call `drop()`. */
class Peripheral {
  reader = new SimulatedReader();
  connected = false;
  inRange = true;
  connections = 0;
  onByte = null;
  #link = null;
  #monitor = null;
  #outbox = Buffer.alloc(0);

  constructor({ id = "AA:01", name = "Front desk reader", rssi = -50, mtu = 185, services = [UART], cut } = {}) {
    // `cut` chooses each notification's size, from the most that fits.
    Object.assign(this, { id, name, rssi, mtu, services, cut: cut ?? ((most) => most) });
  }

  connect() {
    this.connected = true;
    this.connections += 1;
    this.#link = this.reader.attach((bytes) => this.notify(bytes));
  }

  drop() {
    if (!this.connected) return;
    this.connected = false;
    this.#outbox = Buffer.alloc(0);
    this.#link.detach();
    this.endMonitor("disconnected");
    emit("DisconnectionEvent", [null, { id: this.id }]);
  }

  dropAfter(bytes) {
    let left = bytes;
    this.onByte = () => left-- === 0 && this.drop();
  }

  monitor(transactionId) {
    return new Promise((resolve, reject) => (this.#monitor = { transactionId, reject }));
  }

  endMonitor(why, transactionId = this.#monitor?.transactionId) {
    if (!this.#monitor || this.#monitor.transactionId !== transactionId) return;
    this.#monitor.reject(nativeError(why));
    this.#monitor = null;
  }

  /** Frames that wait together share notifications. */
  notify(bytes) {
    const idle = this.#outbox.length === 0;
    this.#outbox = Buffer.concat([this.#outbox, bytes]);
    if (idle) setTimeout(() => this.#flush());
  }

  write(bytes) {
    if (bytes.length > Math.min(this.mtu - 3, 512)) throw nativeError("writeFailed");
    const intact = this.#cross(bytes);
    // The last chunk can arrive although its acknowledgement does not.
    if (intact) this.#link.receive(bytes);
    if (intact) this.onByte?.();
    if (!this.connected) throw nativeError("disconnected");
  }

  #cross(bytes) {
    for (let index = 0; index < bytes.length && this.connected; index += 1) this.onByte?.();
    return this.connected;
  }

  #flush() {
    while (this.#outbox.length) {
      const piece = this.#outbox.slice(0, this.cut(this.mtu - 3));
      this.#outbox = this.#outbox.slice(piece.length);
      if (this.#cross(piece))
        emit("ReadEvent", [null, { value: piece.toString("base64") }, this.#monitor?.transactionId]);
    }
  }
}

/** The phone's radio, and what is near it. */
export const radio = {
  reset() {
    for (const device of this.devices ?? []) device.drop();
    Object.assign(this, {
      devices: [],
      state: "PoweredOn",
      scans: 0,
      scanError: null,
      allows: true,
      asked: [],
      granted: [],
    });
  },
  add(options) {
    this.devices.push(new Peripheral(options));
    return this.devices.at(-1);
  },
  setState(state) {
    this.state = state;
    emit("StateChangeEvent", state);
  },
};
radio.reset();

const find = (id) => radio.devices.find((device) => device.id === id);

function linked(id) {
  if (!find(id)?.connected) throw nativeError("notConnected");
  return find(id);
}

NativeModules.BlePlx = {
  ...Object.fromEntries(
    ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"].map((name) => [name, name]),
  ),
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => radio.state,
  async startDeviceScan(wanted) {
    radio.scans += 1;
    if (radio.scanError) return emit("ScanEvent", [JSON.stringify({ errorCode: radio.scanError }), null]);
    for (const { id, name, rssi, services, inRange } of radio.devices) {
      if (inRange && wanted.some((uuid) => services.includes(uuid))) emit("ScanEvent", [null, { id, name, rssi }]);
    }
  },
  stopDeviceScan: async () => {},
  isDeviceConnected: async (id) => Boolean(find(id)?.connected),
  async connectToDevice(id) {
    if (!find(id)?.inRange || find(id).connected) throw nativeError("connectionFailed");
    find(id).connect();
    return { id, mtu: 23 };
  },
  async cancelDeviceConnection(id) {
    linked(id).drop();
    return { id };
  },
  requestMTUForDevice: async (id) => ({ id, mtu: linked(id).mtu }),
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id: linked(id).id }),
  servicesForDevice: async (id) => linked(id).services.map((uuid) => ({ uuid })),
  async monitorCharacteristicForDevice(id, service, characteristic, transactionId) {
    if (service !== UART || characteristic !== UART_NOTIFY) throw nativeError("noCharacteristic");
    return linked(id).monitor(transactionId);
  },
  cancelTransaction: async (id) => radio.devices.forEach((device) => device.endMonitor("cancelled", id)),
  async writeCharacteristicForDevice(id, service, characteristic, value) {
    if (service !== UART || characteristic !== UART_WRITE) throw nativeError("noCharacteristic");
    linked(id).write(Buffer.from(value, "base64"));
    return {};
  },
  async readCharacteristicForDevice(id, service, characteristic) {
    const { battery } = linked(id).reader;
    if (battery === null || !service.includes("180f") || !characteristic.includes("2a19"))
      throw nativeError("noCharacteristic");
    return { value: Buffer.from([battery]).toString("base64") };
  },
};

PermissionsAndroid.check = async (name) => radio.granted.includes(name);
PermissionsAndroid.requestMultiple = async (names) => {
  radio.asked.push(...names);
  if (radio.allows) radio.granted.push(...names);
  return Object.fromEntries(names.map((name) => [name, radio.allows ? "granted" : "denied"]));
};
