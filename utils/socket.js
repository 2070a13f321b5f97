import { io } from "socket.io-client";

const LONGEST_RETRY = 15_000;

/** The one socket. It reconnects with backoff, and calls `onLinkChange` whenever it comes or goes. */
export function openSocket(serverUrl, token, { onLinkChange, onEvent }) {
  const socket = io(serverUrl, { transports: ["websocket"], auth: { token }, reconnectionDelayMax: LONGEST_RETRY });
  let retryTimer = null;

  // Socket.IO does not come back by itself once the server has turned it away, as after a role change.
  const comeBackIn = (delay) => {
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), delay);
  };

  socket.onAny(onEvent);
  socket.on("connect", onLinkChange);
  socket.on("disconnect", () => {
    onLinkChange();
    comeBackIn(0);
  });
  socket.on("connect_error", () => {
    if (!socket.active) onLinkChange();
    comeBackIn(LONGEST_RETRY);
  });

  return {
    close() {
      clearTimeout(retryTimer);
      socket.off().offAny().close();
    },
  };
}
