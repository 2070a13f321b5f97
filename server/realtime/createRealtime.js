import { Server } from "socket.io";

import { ROLES } from "../../domain/core/capabilities.js";
import { seesAll } from "../../domain/core/kinds.js";
import { findActor, signedOut } from "../auth/sessions.js";
import { serverFault } from "../http/errors.js";
import { eventsByKind } from "./events.js";

const MESSAGE_BYTES = 64 * 1024;

const rooms = {
  business: (businessId) => `business:${businessId}`,
  role: (businessId, role) => `role:${businessId}:${role}`,
  member: (businessId, staffId) => `member:${businessId}:${staffId}`,
  session: (tokenHash) => `session:${tokenHash}`,
};

/** The rooms of everyone who may see a record, from its row's `viewers`. */
function audienceOf(businessId, kind, viewers) {
  if (viewers === null) return [rooms.business(businessId)];
  const members = viewers.split(" ").filter(Boolean);
  const overseers = ROLES.filter((role) => seesAll({ role }, kind));
  return [
    ...overseers.map((role) => rooms.role(businessId, role)),
    ...members.map((staffId) => rooms.member(businessId, staffId)),
  ];
}

const changesAccess = ({ kind, before, after }) =>
  kind === "staff" && before && (before.role !== after.role || before.active !== after.active);

export async function createRealtime(httpServer, services) {
  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MESSAGE_BYTES,
  });
  const stopSharing = services.pool && (await import("./shareEvents.js")).shareEvents(io, services);

  async function authenticate(socket) {
    const { token } = socket.handshake.auth;
    const actor = typeof token === "string" && (await findActor(services, token));
    if (!actor?.active) return Object.assign(signedOut(), { data: { code: "signed_out" } });
    socket.data.actor = actor;
    return undefined;
  }

  let admit = (socket, next) => next();
  io.use((socket, next) => admit(socket, next));
  io.use((socket, next) =>
    authenticate(socket).then(next, (error) => next(serverFault(services.log, "A socket", error))),
  );

  io.on("connection", (socket) => {
    const { businessId, staffId, role, tokenHash } = socket.data.actor;
    socket.use((event, next) => admit(socket, next));
    socket.join(rooms.session(tokenHash));
    if (!businessId) return;
    socket.join([rooms.business(businessId), rooms.member(businessId, staffId), rooms.role(businessId, role)]);
  });

  return {
    io,
    audienceOf,
    /** Has `check(socket, next)` pass each connection, and each event that a phone sends. */
    admitBy: (check) => (admit = check),
    disconnectSession: (tokenHash) => io.in(rooms.session(tokenHash)).disconnectSockets(true),

    /** Tells a business's phones about committed writes. */
    publish(businessId, clock, writes) {
      // Their rooms are out of date; a phone that still has access connects again.
      for (const { id } of writes.filter(changesAccess)) io.in(rooms.member(businessId, id)).disconnectSockets(true);
      for (const write of writes) {
        const event = write.after && eventsByKind[write.kind]?.(write);
        if (event) io.to(audienceOf(businessId, write.kind, write.viewers)).emit(...event);
      }
      io.to(rooms.business(businessId)).emit("sync", { until: clock });
    },

    async close() {
      io.engine.close();
      await io.of("/").adapter.close();
      await stopSharing?.();
    },
  };
}
