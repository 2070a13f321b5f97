import { randomUUID } from "node:crypto";

import { toIso } from "../../domain/time/units.js";
import { findActor, signedOut } from "../auth/sessions.js";
import { serverFault } from "../http/errors.js";
import { applyChanges } from "../sync/applyChanges.js";

async function sendFrom(services, socket, data) {
  // The session may have ended since the socket was opened.
  const actor = await findActor(services, socket.handshake.auth.token);
  if (!actor?.active) return { error: signedOut().toJSON() };
  const change = { id: randomUUID(), type: "message.send", updatedAt: toIso(services.now()), data };
  const { refusal } = await applyChanges(services, actor, [change]);
  return refusal ? { error: refusal.toJSON() } : { id: data.id };
}

/** Accepts the `message.send` change's data on the socket. The acknowledgement is `{ id }` or `{ error }`. */
export function messageSocket(app, services) {
  services.realtime.io.on("connection", (socket) => {
    socket.on("message.send", async (data, acknowledge) => {
      const answer = await sendFrom(services, socket, data).catch((error) => ({
        error: serverFault(services.log, "message.send", error).toJSON(),
      }));
      if (typeof acknowledge === "function") acknowledge(answer);
    });
  });
}
