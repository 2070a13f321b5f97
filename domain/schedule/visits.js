import { countOf, dotted } from "../core/words.js";
import { formatDay } from "../time/format.js";
import { dateOf } from "../time/zone.js";
import { byStart, holdsTime } from "./heldTime.js";

const latest = (...instants) => instants.filter(Boolean).sort().at(-1) ?? null;

/** When a completed appointment counts as a visit. One that was paid for early counts from then. */
const visitedAt = ({ start, updatedAt, completedAt = updatedAt }) => (completedAt < start ? completedAt : start);

const visitsAmong = (appointments) => appointments.filter(({ status }) => status === "completed").map(visitedAt);

/** Several services on one day are one visit, or one no-show. */
export function tallyVisits(appointments, { serviceSoldAt, earlierWalkIns = 0 }, timeZone) {
  const daysOf = (instants) => new Set(instants.filter(Boolean).map((instant) => dateOf(instant, timeZone))).size;
  const visits = [...visitsAmong(appointments), serviceSoldAt];
  const missed = appointments.filter(({ status }) => status === "no_show").map(({ start }) => start);
  return { visitCount: daysOf(visits) + earlierWalkIns, noShowCount: daysOf(missed), lastVisitAt: latest(...visits) };
}

/** A client's `{ visitCount, noShowCount, lastVisitAt }`, counted afresh from the appointments that `db` holds. */
export function* visitFigures(db, client) {
  const { timeZone } = yield* db.business();
  return tallyVisits(yield* db.find("appointments", "clientId", client.id), client, timeZone);
}

/** The client with their counts, which a record has only once a visit has moved them. Null for a walk-in. */
export function* clientWithVisits(db, clientId) {
  const client = yield* db.get("clients", clientId);
  return client && client.visitCount === undefined ? { ...(yield* visitFigures(db, client)), ...client } : client;
}

/** Moves a client's figures by the difference that `write` makes, since a phone holds only part of their history. */
export function* countingVisits(ctx, clientId, write, figuresOf = visitFigures) {
  const before = yield* ctx.get("clients", clientId);
  const was = before && (yield* figuresOf(ctx, before));
  const written = write(before);
  if (!before) return written;

  const client = yield* ctx.get("clients", clientId);
  const is = yield* figuresOf(ctx, client);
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
  countingVisits(ctx, clientId, () => ctx.put("appointments", appointment));

/** A client keeps when their latest service without an appointment was sold, and only a count of the days before. */
export function withSoldService(client, soldAt, appointments, timeZone) {
  const [older, newer] = [client.serviceSoldAt ?? soldAt, soldAt].sort();
  const others = [newer, ...visitsAmong(appointments)];
  const isOwnDay = others.every((other) => dateOf(other, timeZone) !== dateOf(older, timeZone));
  return { ...client, serviceSoldAt: newer, earlierWalkIns: (client.earlierWalkIns ?? 0) + Number(isOwnDay) };
}

/** A service that is paid for without an appointment is a visit too. */
export function* noteSoldService(ctx, clientId) {
  if (!clientId) return;
  const { timeZone } = yield* ctx.business();
  const appointments = yield* ctx.find("appointments", "clientId", clientId);
  yield* countingVisits(
    ctx,
    clientId,
    (client) => client && ctx.put("clients", withSoldService(client, ctx.at, appointments, timeZone)),
  );
}

/** "14 visits · last 8 Dec 2026 · 1 no-show" */
export function describeVisits({ visitCount, lastVisitAt, noShowCount }, business) {
  const last = lastVisitAt && `${visitCount ? "last" : "Last visit"} ${formatDay(lastVisitAt, business, "D MMM YYYY")}`;
  return dotted(
    visitCount && countOf(visitCount, "visit"),
    last ?? "No visits yet",
    noShowCount && countOf(noShowCount, "no-show"),
  );
}

/**
 * The notes of the client's latest visit before this appointment's that has any, as `{ start, note, isLast }`, or null.
 * `older` are appointments fetched from the server.
 */
export function* earlierNoteFor(db, id, older = []) {
  const appointment = yield* db.get("appointments", id);
  if (!appointment) return null;
  const { timeZone } = yield* db.business();
  const dayOf = ({ start }) => dateOf(start, timeZone);
  const earlier = [...older, ...(yield* db.find("appointments", "clientId", appointment.clientId))]
    .filter((other) => holdsTime(other) && dayOf(other) < dayOf(appointment))
    .sort(byStart);
  const noted = earlier.findLast(({ note }) => note);
  if (!noted) return null;
  const notes = earlier.filter((other) => other.note && dayOf(other) === dayOf(noted)).map(({ note }) => note);
  const { lastVisitAt } = (yield* db.get("clients", appointment.clientId)) ?? {};
  const isLast = Boolean(lastVisitAt) && dateOf(lastVisitAt, timeZone) === dayOf(noted);
  return { start: noted.start, note: [...new Set(notes)].join("\n"), isLast };
}
