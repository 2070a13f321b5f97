import { once } from "node:events";
import net from "node:net";

import { terminalAt, THIS_DEVICE } from "../network/address.js";
import { SimulatedReader } from "./SimulatedReader.js";

/**
 * A simulated reader behind a real TCP socket, with the controls of a Bluetooth one in fakeBlePlx.js. `onByte` runs
 * for each byte that crosses a link, and may call `drop()` or `freeze()`.
 */
export async function serveTerminal({ host = THIS_DEVICE, port = 0, poiId = "T-0001", ...options } = {}) {
  const reader = options.reader ?? new SimulatedReader({ poiId, ...options });
  const links = new Set();

  function accept(socket) {
    if (!terminal.inRange || links.size >= terminal.mostLinks) return void socket.destroy();
    terminal.connections += 1;
    const link = { socket, held: null, ...reader.attach((bytes) => socket.write(cross(bytes))) };
    links.add(link);

    /** The bytes that get across before the link fails. */
    function cross(bytes) {
      let count = 0;
      for (; count < bytes.length && links.has(link) && !link.held; count += 1) terminal.onByte?.();
      return bytes.subarray(0, count);
    }
    socket.on("data", (bytes) => {
      try {
        if (link.held) link.held.push(bytes);
        else link.receive(cross(bytes));
      } catch {
        // Whatever sent that is not a till.
        cut(link);
      }
    });
    for (const event of ["error", "close"]) socket.on(event, () => cut(link));
  }

  function cut(link) {
    links.delete(link);
    link.detach();
    link.socket.destroy();
  }

  const server = net.createServer({ noDelay: true }, accept).listen(port, host);
  await once(server, "listening");
  const terminal = {
    ...terminalAt({ host, port: server.address().port }, poiId),
    address: `${host}:${server.address().port}`,
    reader,
    inRange: true,
    mostLinks: Infinity,
    connections: 0,
    onByte: null,
    get connected() {
      return links.size > 0;
    },
    drop: () => links.forEach(cut),

    /** Ends each link, and resolves once the other side has. */
    hangUp: () => Promise.all([...links].map(({ socket }) => once(socket.end(), "close"))),

    /** Leaves each link open, with nothing crossing it. Gives the way to deliver, late, what was sent meanwhile. */
    freeze() {
      const frozen = [...links];
      for (const link of frozen) link.held ??= [];
      return () => frozen.forEach(({ held, receive }) => held.forEach(receive));
    },

    async close() {
      terminal.drop();
      await once(server.close(), "close");
    },
  };
  return terminal;
}
