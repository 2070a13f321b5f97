import { dateOf } from "../time/zone.js";

const latest = (...instants) => instants.filter(Boolean).sort().at(-1) ?? null;

/** When a completed appointment counts as a visit. One that was paid for early counts from then. */
const visitedAt = ({ start, updatedAt, completedAt = updatedAt }) => (completedAt < start ? completedAt : start);

/** Several services on one day are one visit, or one no-show. */
function tally(appointments, serviceSoldAt, timeZone) {
  const daysOf = (instants) => new Set(instants.filter(Boolean).map((instant) => dateOf(instant, timeZone))).size;
  const visits = [...appointments.filter(({ status }) => status === "completed").map(visitedAt), serviceSoldAt];
  const missed = appointments.filter(({ status }) => status === "no_show").map(({ start }) => start);
  return { visitCount: daysOf(visits), noShowCount: daysOf(missed), lastVisitAt: latest(...visits) };
}

/** A client's `{ visitCount, noShowCount, lastVisitAt }`, counted afresh from the appointments that `db` holds. */
export function* visitFigures(db, client) {
  const { timeZone } = yield* db.business();
  return tally(yield* db.find("appointments", "clientId", client.id), client.serviceSoldAt, timeZone);
}

/** The client with their counts, which a record has only once a visit has moved them. Null for a walk-in. */
export function* clientWithVisits(db, clientId) {
  const client = yield* db.get("clients", clientId);
  return client && client.visitCount === undefined ? { ...(yield* visitFigures(db, client)), ...client } : client;
}

/** Moves a client's figures by the difference that `write` makes, since a phone holds only part of their history. */
function* counting(ctx, clientId, write) {
  const before = yield* ctx.get("clients", clientId);
  const was = before && (yield* visitFigures(ctx, before));
  const written = write(before);
  if (!before) return written;

  const client = yield* ctx.get("clients", clientId);
  const is = yield* visitFigures(ctx, client);
  const count = (field) => Math.max(0, (client[field] ?? was[field]) + is[field] - was[field]);
  const unseenVisit = client.lastVisitAt !== was.lastVisitAt && client.lastVisitAt <= ctx.now && client.lastVisitAt;
  ctx.put("clients", {
    ...client,
    visitCount: count("visitCount"),
    noShowCount: count("noShowCount"),
    lastVisitAt: latest(is.lastVisitAt, unseenVisit),
  });
  return written;
}

/** Stores an appointment that becomes, or stops being, a visit or a no-show of `clientId`. */
export const putVisit = (ctx, appointment, clientId = appointment.clientId) =>
  counting(ctx, clientId, () => ctx.put("appointments", appointment));

/** A service that is paid for without an appointment is a visit too. */
export const noteSoldService = (ctx, clientId) =>
  counting(
    ctx,
    clientId,
    (client) => client && ctx.put("clients", { ...client, serviceSoldAt: latest(client.serviceSoldAt, ctx.at) }),
  );
