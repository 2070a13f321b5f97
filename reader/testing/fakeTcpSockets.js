// Stands in for the native half of react-native-tcp-socket, on Node's net. Import it before anything that loads the library.
import { Buffer } from "node:buffer";
import net from "node:net";

import { DeviceEventEmitter, NativeModules } from "react-native";

import { THIS_DEVICE } from "../network/address.js";

const sockets = new Map();
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

function forget(id) {
  sockets.get(id)?.destroy();
  sockets.delete(id);
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect(id, host, port) {
    if (host !== THIS_DEVICE) throw new Error(`A test tried to reach ${host}.`);
    const socket = net.createConnection({ host, port });
    sockets.set(id, socket);
    socket.on("connect", () => emit("connect", { id, connection: { remoteAddress: host, remotePort: port } }));
    socket.on("data", (bytes) => emit("data", { id, data: bytes.toString("base64") }));
    socket.on("error", ({ message }) => emit("error", { id, error: message }));
    socket.on("end", () => emit("end", { id }));
    socket.on("close", (hadError) => emit("close", { id, hadError }));
  },
  write(id, base64, msgId) {
    // As on Android, where this ends the app.
    if (!sockets.has(id)) throw new Error(`No socket with id ${id}`);
    sockets
      .get(id)
      .write(Buffer.from(base64, "base64"), (error) => emit("written", { id, msgId, err: error?.message }));
  },
  end: forget,
  destroy: forget,
};
