import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A relay on loopback to a test's own PostgreSQL database. `freeze()` makes it pass nothing, as a stalled
 * server would, and `thaw()` drops those connections and works again.
 */
export async function startDatabaseLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const sockets = [];
  let frozen = false;
  const relay = createServer((near) => {
    const far = connect(port, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      const hangUp = () => to.end();
      sockets.push(from.on("error", hangUp).on("close", hangUp));
      from.on("data", (bytes) => frozen || to.write(bytes));
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${relay.address().port}`;

  function thaw() {
    frozen = false;
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  return { url: url.href, freeze: () => (frozen = true), thaw, close: () => relay.close() && thaw() };
}
