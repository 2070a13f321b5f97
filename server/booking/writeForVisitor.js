import { countryOf, parsePhone } from "../../domain/clients/phoneNumber.js";
import { deriveId } from "../../domain/core/ids.js";
import { limits } from "../../domain/core/limits.js";
import { invalid, Refusal } from "../../domain/core/refusal.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { isMobileIn } from "../delivery/numberTypes.js";

/** Notices go by text only where there is no email, and a stranger must not choose what a text costs. */
function* checkContact(ctx, { email, phone }) {
  if (email?.trim()) return;
  if (phone?.trim()) {
    const business = yield* ctx.business();
    if (isMobileIn(countryOf(business), parsePhone(phone, business).phone)) return;
    throw invalid("Only mobile numbers in this country can be texted. Enter one, or add an email address.", "phone");
  }
  if (!ctx.localMode) throw invalid("Enter an email address or a mobile number.", "email");
}

/** One that was accepted automatically counts as waiting for a day, since nobody has looked at it. */
function* countBooking(ctx, id, booked) {
  const counted = [];
  let waiting = 0;
  for (const earlier of (yield* ctx.get("bookingCallers", id))?.bookings ?? []) {
    const { status, start, createdAt = 0 } = (yield* ctx.get("appointments", earlier.id)) ?? {};
    const isRecent = toMs(createdAt) > toMs(ctx.now) - DAY;
    const isWaiting = start > ctx.now && status === earlier.status && (isRecent || status === "requested");
    if (isWaiting) waiting += 1;
    if (isWaiting || isRecent) counted.push(earlier);
  }
  if (waiting >= limits.openRequestsPerCaller || counted.length >= limits.bookingsPerCallerDay) {
    const message = "Many bookings have come from your network. Please wait for an answer, or contact the business.";
    throw new Refusal(429, "too_many_requests", message);
  }
  ctx.put("bookingCallers", { id, bookings: [...counted, { id: booked.id, status: booked.status }] });
}

function* countWait(ctx, id, entry) {
  const waiting = [];
  for (const entryId of (yield* ctx.get("bookingCallers", id))?.entryIds ?? []) {
    if (toMs((yield* ctx.get("waitlist", entryId))?.to) > toMs(ctx.now) - 2 * DAY) waiting.push(entryId);
  }
  if (waiting.length >= limits.openRequestsPerCaller) {
    throw new Refusal(
      429,
      "too_many_requests",
      "Many people on your network are waiting. Please contact the business.",
    );
  }
  ctx.put("bookingCallers", { id, entryIds: [...waiting, entry.id] });
}

/** Runs a `rule` for someone outside the team, within the limits on strangers. `typed` is the contact they gave, if asked. */
export function writeForVisitor({ records, sign, callerOf }, request, { businessId, typed }, rule) {
  return records.write(businessId, function* (ctx) {
    if (typed) yield* checkContact(ctx, typed);
    const result = yield* rule(ctx);
    if (ctx.localMode) return result;
    const made = (wanted) => ctx.writes.find(({ kind, before }) => kind === wanted && !before)?.after;
    const [booked, entry, caller] = [made("appointments"), made("waitlist"), sign("caller", callerOf(request.raw))];
    if (booked) yield* countBooking(ctx, deriveId(caller), booked);
    if (entry) yield* countWait(ctx, deriveId(caller, "waitlist"), entry);
    return result;
  });
}
