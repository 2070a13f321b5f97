import { readerProblem } from "../problems.js";
import { readerTiming } from "../timing.js";
import { parseAddress, terminalOf } from "./address.js";

/** Opens a byte stream to a terminal. `net` is react-native-tcp-socket, or Node's module of that name. */
export function createTcpTransport({ net, timing = readerTiming }) {
  const open = (id, { onBytes, onClose }) =>
    new Promise((resolve, reject) => {
      if (!terminalOf(id)) throw readerProblem("reader_unreachable");
      const { host, port } = parseAddress(terminalOf(id).address);
      // Without its own timeout, Android holds one of the library's two threads until the system gives up.
      const socket = net.createConnection({ host, port, connectTimeout: timing.connect });
      const timer = setTimeout(close, timing.connect);
      let state = "connecting";

      // Never waits for the socket's "close", which Android leaves out after some failures.
      function close() {
        if (state === "closed") return;
        const wasOpen = state === "open";
        state = "closed";
        clearTimeout(timer);
        socket.destroy();
        if (wasOpen) onClose();
        else reject(readerProblem("terminal_unreachable"));
      }

      // Android forgets a socket at its "end", and a write after that would crash the app.
      const write = async (frame) => void (state === "open" && socket.write(frame));

      for (const event of ["error", "end", "close"]) socket.on(event, close);
      socket.on("data", (bytes) => state === "open" && onBytes(bytes));
      socket.on("connect", () => {
        if (state === "closed") return;
        state = "open";
        clearTimeout(timer);
        resolve({ write, close, battery: async () => null });
      });
    });

  return { open, scan: async () => [], isPermitted: async () => true, isShared: true };
}
