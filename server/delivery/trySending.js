import { DAY, HOUR, MINUTE, toMs } from "../../domain/time/units.js";
import { refundQuotas, spendQuotas } from "../database/quotas.js";
import { isUnwanted } from "./isUnwanted.js";
import { SendFailure } from "./SendFailure.js";
import { quotasOf } from "./sendQuotas.js";

const RETRY_DELAYS = [10_000, MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR];
const SETTINGS_RETRY = 5 * MINUTE;
const SETTINGS_PATIENCE = 7 * DAY;

const ended = (state, error = null) => ({ state, dueAt: null, error });

/** A wait that is no fault of this message, and so uses none of its tries. */
const blocked = (dueAt, error) => ({ state: "queued", dueAt, error, isBlocked: true });

async function isTooLate({ now, records }, { businessId, aboutKind, aboutId, queuedAt }) {
  if (aboutKind !== "appointments" || now() - queuedAt < HOUR) return false;
  const appointment = await records.read(businessId, (db) => db.get("appointments", aboutId));
  return Boolean(appointment) && !appointment.seriesId && toMs(appointment.end) < now();
}

function afterFailure(time, { attempts, queuedAt }, failure) {
  const { kind, message } = failure instanceof SendFailure ? failure : { message: "The server could not send this." };
  if (kind === "settings") {
    return time - queuedAt < SETTINGS_PATIENCE ? blocked(time + SETTINGS_RETRY, message) : ended("failed", message);
  }
  const delay = kind !== "final" && RETRY_DELAYS[attempts - 1];
  return delay ? { state: "queued", dueAt: time + delay, error: message } : ended("failed", message);
}

/** Tries one claimed row, and gives its `{ state, dueAt, error, isBlocked }`. */
export async function trySending(services, row) {
  const { log, now, records, transport } = services;
  if (await isUnwanted(records, row)) return ended("skipped");
  if (await isTooLate(services, row)) return ended("failed", "It could not be sent before the appointment.");

  const quotas = quotasOf(services, row);
  const spent = await spendQuotas(services, quotas);
  // A campaign goes on tomorrow. A notice would be stale by then, so the team is shown that it failed.
  if (spent) return row.bulk ? blocked(spent.endsAt, spent.message) : ended("failed", spent.message);

  const { id, businessId, channel, recipient: to, subject, text, headers, sample } = row;
  try {
    const message = { id, channel, to, subject, text, headers: JSON.parse(headers ?? "{}") };
    return ended(await transport.send(message, { outboxOnly: Boolean(sample) }));
  } catch (failure) {
    log.warn({ err: failure.cause ?? failure, businessId, deliveryId: id }, failure.message);
    await refundQuotas(services, quotas);
    return afterFailure(now(), row, failure);
  }
}
