import { limits } from "../../../domain/core/limits.js";
import { fold } from "../../../domain/core/search.js";
import { dotted } from "../../../domain/core/words.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { LINK_SOURCES } from "../../../domain/presence/channels.js";
import { newAppointmentDefaults } from "../../../domain/schedule/appointmentChanges.js";
import { checkPlacement, describeClash, hasConflict } from "../../../domain/schedule/conflicts.js";
import { holdsTime, isOpen } from "../../../domain/schedule/heldTime.js";
import { checkLength, placeService } from "../../../domain/schedule/placements.js";
import { priceFor, priceOf } from "../../../domain/schedule/prices.js";
import { STATUS_WORDS } from "../../../domain/schedule/status.js";
import { formatDay, formatTimeRange } from "../../../domain/time/format.js";
import { minutesBetween, toMs } from "../../../domain/time/units.js";
import { memberAndServiceFor, namesInTitle } from "./matching.js";
import { notesOf } from "./notes.js";
import { clientOf, hasContact, personIn } from "./people.js";
import { isRegular } from "./regulars.js";
import { timesIn } from "./times.js";

const isCancelled = ({ status }) => status === "cancelled";

/** Other products write this in place of a client's name. Our own export leaves it empty. */
const isWalkIn = (person, { ownId }) =>
  person && !ownId && !hasContact(person.contact) && /^walk ?in( client| customer)?$/.test(fold(person.fields.name));

/** What has passed is history. Our own export already says just what happened. */
function statusOf({ values: { status = "confirmed", ownId }, warn }, { start, end }, now) {
  if (ownId) return status;
  if (end <= now) return { confirmed: "completed", requested: "cancelled" }[status] ?? status;
  if (start <= now || !["completed", "no_show"].includes(status)) return status;
  warn(`It is still to come, so is confirmed and not ${STATUS_WORDS[status]}.`);
  return "confirmed";
}

/** The row with what its title names. A title such as "Lunch" makes no client: only one that also names a service does. */
function* withTitle(db, row) {
  const { values } = row;
  const { title } = values;
  if (!title) return row;
  const { rest, ...named } = yield* namesInTitle(db, row.run, title);
  const hasPerson = Boolean(personIn(row));
  const name = !hasPerson && rest.length === 1 && rest[0].length <= limits.nameLength ? rest[0] : undefined;
  return { ...row, title, values: { ...named, name, ...values }, mayAdd: hasPerson || Boolean(named.service) };
}

/** The visit, series and source that our own export gives. */
function tiesIn({ values: { ownId, source, visitRef, seriesRef, repeatWeeks, occurrence }, run }) {
  if (!ownId) return {};
  const isInSeries = seriesRef && repeatWeeks > 0 && occurrence >= 0;
  return {
    ...(["marketplace", ...LINK_SOURCES].includes(source) && { source }),
    ...(visitRef && { visitId: run.idFor("visits", visitRef) }),
    ...(isInSeries && { seriesId: run.idFor("series", seriesRef), repeatWeeks, occurrence }),
  };
}

/** The same booking, made by hand or from another file. Rows with ids of their own are never each other's twins. */
function* twinOf(db, { values, run }, appointment, client) {
  const start = toMs(appointment.start);
  const standsAlone = values.ownId || values.ref || !appointment.clientId;
  // A short history is read anyway, to count its visits.
  const others = yield* client && !isRegular(client)
    ? db.find("appointments", "clientId", appointment.clientId)
    : db.during("appointments", start, start + 1);
  return others.find(
    (other) =>
      ["start", "clientId", "serviceId", "staffId"].every((field) => other[field] === appointment[field]) &&
      isCancelled(other) === isCancelled(appointment) &&
      !(standsAlone && run.rowOf.has(other.id)),
  );
}

const asClashing = (appointment) => ({ ...appointment, strandedBy: [...(appointment.strandedBy ?? []), "clash"] });

/** Gives an appointment its room. One that clashes lands all the same, and is listed to be moved. */
function* placed(ctx, { row, run, warn }, appointment) {
  const check = yield* checkPlacement(ctx, appointment, ctx.now);
  if (!hasConflict(check)) return check.placement;
  const earlier = check.conflicts.map(({ record }) => record).filter(({ id }) => run.addedIds.has(id));
  warn(
    earlier.length
      ? `It clashes with row ${run.rowOf.get(earlier[0].id)}.`
      : `It clashes: ${describeClash(check, run.business)}`,
  );
  for (const other of earlier.filter(({ strandedBy }) => !strandedBy?.includes("clash"))) {
    warn(`It clashes with row ${row}.`, run.rowOf.get(other.id));
    ctx.put("appointments", asClashing(other));
  }
  return asClashing(check.placement);
}

function* priced(db, { values, warn }, appointment, service) {
  const usual = yield* priceFor(db, appointment.clientId, service, appointment.staffId);
  const { priceCents = usual } = values;
  if (!priceCents && usual && isOpen(appointment))
    warn("Its price is 0, so it checks out free unless that is changed.");
  const booked = { ...appointment, priceCents };
  return priceCents === usual || (yield* priceOf(db, booked)) === priceCents ? booked : { ...booked, priceFixed: true };
}

export const appointmentRule = {
  names: ["clients", "services", "staff"],

  *apply(ctx, read) {
    const { run, values } = read;
    const times = timesIn(read);
    const ref = values.ownId ?? values.ref ?? isCancelled(values);
    const names = [values.title, values.service, values.member ?? run.choices.staffId].map((text) => fold(text ?? ""));
    const person = personIn(read);
    const id = run.idFor("appointments", times.start, person?.id, ref, ...names);
    if (run.rowOf.has(id)) return { id };
    const known = (yield* ctx.get("appointments", id)) ?? (yield* ctx.get("appointments", values.ownId));
    if (known && !run.rowOf.has(known.id)) {
      if (
        known.start !== times.start ||
        isCancelled(known) !== isCancelled({ status: statusOf(read, times, ctx.now) })
      ) {
        read.warn("It is already here, at another time or with another status. What was here is kept.");
      }
      return known;
    }

    const row = yield* withTitle(ctx, read);
    const terms = { durationMin: times.end && minutesBetween(times.start, times.end), priceCents: values.priceCents };
    const { member, service } = yield* memberAndServiceFor(ctx, row, terms);
    const named = person ?? personIn(row);
    const client = isWalkIn(named, values) ? null : yield* clientOf(ctx, row, { mayAdd: row.mayAdd, person: named });
    const placement = placeService(service, { id, clientId: client?.id ?? null, staffId: member.id, ...times });
    const status = statusOf(row, placement, ctx.now);
    const note = notesOf(row, row.title && !(client && row.values.service) ? [row.title] : []);
    const wanted = {
      createdAt: ctx.at,
      timeSetAt: ctx.at,
      ...newAppointmentDefaults,
      ...tiesIn(row),
      ...placement,
      ...(note && { note }),
      ...(status === "cancelled" && { cancelReason: values.cancelReason ?? null }),
      ...(status === "completed" && { completedAt: ctx.at }),
      status,
    };
    checkLength(wanted);
    const twin = yield* twinOf(ctx, row, wanted, client);
    if (twin) return twin;

    let appointment = yield* priced(ctx, row, wanted, service);
    if (holdsTime(appointment) && appointment.end > ctx.now) appointment = yield* placed(ctx, row, appointment);
    const isVisit = client && (status === "completed" || status === "no_show");
    return isVisit ? row.addVisit(appointment) : ctx.put("appointments", appointment);
  },

  *describe(db, appointment) {
    const { clientId, serviceId, staffId, start, end, status } = appointment;
    const business = yield* db.business();
    const [service, member] = [yield* db.need("services", serviceId), yield* db.need("staff", staffId)];
    const price = formatMoney(yield* priceOf(db, appointment), business.currency);
    return [
      (yield* db.get("clients", clientId))?.name ?? "Walk-in",
      `${formatDay(start, business, "ddd D MMM YYYY")}, ${formatTimeRange(start, end, business)}`,
      dotted(`${service.name} with ${member.name}`, price, STATUS_WORDS[status]),
    ];
  },
};
