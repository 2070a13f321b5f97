import { z } from "zod";

import { may, ROLES } from "../core/capabilities.js";
import { clearable, email, id, percent, text } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { clash } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { rota, weeklyHours } from "../business/hours.js";
import { notify } from "../notifications/notify.js";
import { watchingAppointments } from "../schedule/stranded.js";

const isActiveOwner = (member) => may(member, "manageBusiness") && member.active;

function* checkEmail(ctx, existing, address) {
  if (address === undefined || address === existing?.email) return;
  if (existing?.userId) {
    throw clash("email_in_use", `${existing.name} signs in with their address, so it cannot change.`, {
      field: "email",
    });
  }
  const [holder] = yield* ctx.find("staff", "email", address);
  if (holder) throw clash("email_in_use", `${holder.name} already has that email address.`, { field: "email" });
}

/** An owner who has not signed in yet could not let anyone back in. */
function* checkAnOwnerRemains(ctx) {
  const team = yield* ctx.all("staff");
  if (!team.some((member) => isActiveOwner(member) && member.userId)) {
    throw clash("last_owner", "A business needs an owner. Make someone else an owner first.");
  }
}

const SCHEDULING_FIELDS = ["active", "role", "bookable", "rota", "hours", "serviceIds"];

const hasLeft = ({ name }) => `${name} is no longer on the team.`;

function* saveMember(ctx, fields) {
  const existing = yield* ctx.get("staff", fields.id);
  yield* checkEmail(ctx, existing, fields.email);
  for (const serviceId of fields.serviceIds ?? []) yield* ctx.need("services", serviceId);
  const saved = yield* saveFields(ctx, "staff", fields, {
    required: ["name"],
    defaults: { userId: null, email: null, role: "staff", commissionPct: 0, active: true },
  });
  // Until somebody chooses, it follows the role.
  const member = saved.stamps.bookable ? saved : ctx.put("staff", { ...saved, bookable: may(saved, "serveClients") });
  if (existing?.active && !member.active) ctx.put("staff", { ...member, deactivatedAt: ctx.now });
  if (existing && isActiveOwner(existing)) yield* checkAnOwnerRemains(ctx);
}

/** The place and its appointments stay, without the address. Entering that again invites anew. */
export function* declineInvitation(ctx, member) {
  ctx.put("staff", { ...member, email: null, userId: null });
  if (isActiveOwner(member)) yield* checkAnOwnerRemains(ctx);
  yield* notify(ctx, {
    id: deriveId(member.id, "declined", ctx.changeId),
    kind: "invitation_declined",
    refId: member.id,
    text: `${member.name}'s invitation was declined by ${member.email}.`,
  });
}

export const staffChanges = {
  "staff.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change staff and their compensation.",
    input: z
      .object({
        name: text("The name"),
        email: clearable(email),
        role: z.enum(ROLES, "The role must be owner, desk or staff."),
        commissionPct: percent("Commission"),
        productCommissionPct: percent("Commission on products"),
        active: z.boolean(),
        bookable: z.boolean(),
        rota: rota.nullable(),
        // Null means the business's hours, and every service.
        hours: weeklyHours.nullable(),
        serviceIds: z.array(id).max(1000).nullable(),
      })
      .partial()
      .extend({ id }),
    describe: ({ name }) => (name ? `Save staff member ${name}` : "Edit a staff member"),
    *apply(ctx, fields) {
      const existing = yield* ctx.get("staff", fields.id);
      if (!existing || !SCHEDULING_FIELDS.some((field) => field in fields)) return yield* saveMember(ctx, fields);
      const cause = fields.active === false ? hasLeft(existing) : `${existing.name}'s hours or services have changed.`;
      return yield* watchingAppointments(ctx, { cause, staffId: fields.id }, saveMember(ctx, fields));
    },
  },

  "staff.leave": {
    who: "member",
    input: z.object({}),
    describe: () => "Leave the business",
    *apply(ctx) {
      const member = yield* ctx.need("staff", ctx.actor.staffId);
      function* leave() {
        ctx.put("staff", { ...member, active: false, deactivatedAt: ctx.now });
        if (isActiveOwner(member)) yield* checkAnOwnerRemains(ctx);
      }
      yield* watchingAppointments(ctx, { cause: hasLeft(member), staffId: member.id }, leave());
    },
  },
};
