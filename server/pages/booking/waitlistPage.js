import { randomUUID } from "node:crypto";

import { id, parseInput } from "../../../domain/core/fields.js";
import { html } from "../../../domain/core/html.js";
import { deriveId } from "../../../domain/core/ids.js";
import { clientFor } from "../../../domain/presence/bookingClient.js";
import { joinWaitlist } from "../../../domain/presence/joinWaitlist.js";
import { bookingRequest } from "../../../domain/presence/outsideBooking.js";
import { PARTS_OF_DAY } from "../../../domain/schedule/findTime.js";
import { describeWait, usualWait } from "../../../domain/schedule/waitlist.js";
import { waitlistFields } from "../../../domain/schedule/waitlistChanges.js";
import { WEEKDAY_NAMES, WEEKDAYS, weekdaysOf } from "../../../domain/time/dates.js";
import { dateOf } from "../../../domain/time/zone.js";
import { field, notice } from "../parts.js";
import { CONTACT_NAMES, contactCard, requireContact } from "./contactCard.js";

const TYPED = ["from", "to", ...CONTACT_NAMES];
const wishFields = waitlistFields.pick({ from: true, to: true, partOfDay: true, note: true });
const contactFields = bookingRequest.pick({ name: true, email: true, phone: true });

function waitlistPage({ now }, visitor, { offer, staffId, date, entered: posted, refusal }) {
  const { business, link } = visitor;
  const today = dateOf(now(), business.timeZone);
  const entered = posted ?? { ...usualWait({ from: date > today ? date : today }, today), partOfDay: "" };
  const dateField = (name, label) =>
    field({
      name,
      label,
      value: entered[name],
      error: refusal?.field === name && refusal.message,
      attributes: html`type="date" min="${today}" required`,
    });
  const dayChip = (day) =>
    html`<label class="chip"
      ><input
        type="checkbox"
        name="${day}"
        aria-label="${WEEKDAY_NAMES[day]}"
        ${entered[day] && "checked"}
      />${WEEKDAY_NAMES[day].slice(0, 3)}</label
    >`;
  const partChip = ([part, { title }]) =>
    html`<label class="chip"
      ><input type="radio" name="partOfDay" value="${part}" ${part === entered.partOfDay && "checked"} />${title}</label
    >`;

  const body = html`<header>
      <h1>Join the waitlist</h1>
      <p class="muted">${offer.name} with ${offer.team.find((member) => member.id === staffId)?.name ?? "anyone"}</p>
    </header>
    ${refusal && !TYPED.includes(refusal.field) && notice(refusal.message, "danger")}
    <form class="stack" method="post">
      <input type="hidden" name="attempt" value="${randomUUID()}" />
      <div class="card">
        ${dateField("from", "First day")} ${dateField("to", "Last day")}
        <fieldset>
          <legend>Only on (optional)</legend>
          <div class="chips">${weekdaysOf(business).map(dayChip)}</div>
        </fieldset>
        <fieldset>
          <legend>Time of day</legend>
          <div class="chips">${Object.entries({ "": { title: "Any" }, ...PARTS_OF_DAY }).map(partChip)}</div>
        </fieldset>
      </div>
      ${contactCard(visitor, { entered, refusal })}
      <button class="button">Join the waitlist</button>
    </form>`;
  const back = { href: link("/time", { serviceId: offer.id, staffId, date }), label: offer.name };
  return { title: `Waitlist at ${business.name}`, body, back, status: refusal?.status };
}

function* submit(ctx, { business, client }, { offer, staffId }, entered) {
  const wish = {
    ...parseInput(wishFields, entered),
    weekdays: WEEKDAYS.filter((day) => entered[day]),
    serviceId: offer.id,
    staffId,
  };
  const entryId = deriveId(parseInput(id, entered.attempt), JSON.stringify(wish));
  if (!client) {
    const contact = parseInput(contactFields, entered);
    requireContact(contact);
    client = yield* clientFor(ctx, { ...contact, id: entryId }, business);
  }
  const entry = yield* joinWaitlist(ctx, { ...wish, id: entryId, clientId: client.id });
  return {
    title: "You are on the waitlist",
    summary: `${offer.name} · ${describeWait(entry, business)}`,
    explanation: `Nothing is booked yet. If a time frees up, ${business.name} is told, and can offer it to you.`,
  };
}

export const waitlistForm = {
  path: "/waitlist",
  fields: [...TYPED, ...WEEKDAYS, "partOfDay"],
  page: waitlistPage,
  submit,
};
