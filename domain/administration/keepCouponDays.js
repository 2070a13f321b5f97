import { MINUTE, toIso, toMs } from "../time/units.js";
import { dateOf, instantAt, minutesOf } from "../time/zone.js";

/** After a change of zone, each coupon still ends at the same date and time on the wall clock. */
export function* keepCouponDays(ctx, fromZone, toZone) {
  for (const coupon of yield* ctx.all("coupons")) {
    const { expiresAt } = coupon;
    if (!expiresAt) continue;
    const minute = instantAt(dateOf(expiresAt, fromZone), minutesOf(expiresAt, fromZone), toZone);
    ctx.put("coupons", { ...coupon, expiresAt: toIso(minute + (toMs(expiresAt) % MINUTE)) });
  }
}
