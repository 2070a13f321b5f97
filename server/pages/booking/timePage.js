import { randomUUID } from "node:crypto";

import { policyOf } from "../../../domain/business/policy.js";
import { id, parseInput } from "../../../domain/core/fields.js";
import { html } from "../../../domain/core/html.js";
import { deriveId } from "../../../domain/core/ids.js";
import { invalid } from "../../../domain/core/refusal.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { bookingWeek } from "../../../domain/presence/bookingWeek.js";
import { bestSlots } from "../../../domain/presence/offers.js";
import { bookingRequest, requestBooking } from "../../../domain/presence/outsideBooking.js";
import { describeCutOff } from "../../../domain/presence/ownAppointments.js";
import { holdsTime } from "../../../domain/schedule/heldTime.js";
import { describeAppointment } from "../../notices/noticeText.js";
import { notice } from "../parts.js";
import { lengthAndPrice } from "./businessPage.js";
import { CONTACT_NAMES, contactCard, requireContact } from "./contactCard.js";
import { chip, timesCard, weekCard } from "./timePicker.js";

function requestForm(visitor, day, action, { team, entered, refusal }) {
  const { business } = visitor;
  const priceOf = ({ staffId }) =>
    formatMoney(team.find((member) => member.id === staffId).priceCents, business.currency);
  const pricesDiffer = team.some(({ priceCents }) => priceCents !== team[0].priceCents);
  const cutOff = describeCutOff(business);
  return html`<form class="stack" method="post" action="${action}">
    <input type="hidden" name="attempt" value="${randomUUID()}" />
    ${timesCard(day, business, entered.start, pricesDiffer && priceOf)} ${contactCard(visitor, { entered, refusal })}
    ${cutOff && html`<p class="muted">${cutOff}</p>`}
    <button class="button">${policyOf(business).autoAccept ? "Book" : "Request"} this time</button>
  </form>`;
}

/** Who, which day and what time, and a stranger's contact. After a `refusal`, what was `entered` is kept. */
async function timePage({ records, now }, visitor, { offer, staffId, date, entered = {}, refusal }) {
  const { business, link } = visitor;
  const week = await records.read(business.id, bookingWeek, bestSlots, {
    serviceId: offer.id,
    staffId,
    date,
    now: now(),
  });
  const asked = { serviceId: offer.id, staffId, date };
  const linkTo = (changes) => link("/time", { ...asked, date: week.chosen?.date ?? date, ...changes });
  const besideField = week.chosen && CONTACT_NAMES.includes(refusal?.field);
  const team = offer.team.filter((member) => !staffId || member.id === staffId);
  const waitlist = link("/waitlist", asked);

  const body = html`<header>
      <h1>${offer.name}</h1>
      <p class="muted">${lengthAndPrice(team, business)}</p>
    </header>
    ${refusal && !besideField && notice(refusal.message, "danger")}
    ${
      offer.team.length > 1 &&
      html`<nav class="chips" aria-label="With">
        ${[{ name: "Anyone" }, ...offer.team].map(({ id, name }) => chip(linkTo({ staffId: id }), id === staffId, name))}
      </nav>`
    }
    ${weekCard(week, linkTo, business)}
    ${
      week.chosen
        ? html`${requestForm(visitor, week.chosen, linkTo(), { team, entered, refusal })}
            <div class="footer"><a class="link" href="${waitlist}">No time that suits? Join the waitlist</a></div>`
        : html`${notice(`No time is free in this week.${week.later ? " Try a later one." : ""}`)}
            <a class="button" href="${waitlist}">Join the waitlist</a>`
    }`;
  return {
    title: `${offer.name} at ${business.name}`,
    body,
    head: html`<script type="module" src="/pages/keepTyped.js"></script>`,
    back: { href: link(), label: business.name },
    status: refusal?.status,
  };
}

export function parseChosenStart(start) {
  if (!start) throw invalid("Choose a time.", "start");
  return parseInput(bookingRequest.shape.start, start);
}

// A form can be sent again days later, so the answer follows the appointment as it now stands.
const OUTCOMES = {
  requested: {
    title: "Request sent",
    explanation:
      "The time is held for you. You will hear by email or text when it is confirmed, with a link to see, move or cancel it.",
  },
  booked: {
    title: "You are booked",
    explanation: "Your confirmation comes by email or text, with a link to see, move or cancel it.",
  },
  off: { title: "This booking is off", explanation: "It was declined or cancelled, so the time is no longer held." },
};

function* submit(ctx, { client, source, link }, { offer, staffId }, { attempt, start: chosen, note, ...contact }) {
  const start = parseChosenStart(chosen);
  // Sending the form twice books once, while going back and choosing another time is a new request.
  const bookingId = deriveId(parseInput(id, attempt), start);
  const who = client ? { name: client.name } : contact;
  const request = parseInput(bookingRequest, {
    ...who,
    id: bookingId,
    serviceId: offer.id,
    staffId,
    start,
    note,
    source,
  });
  if (!client) requireContact(request);
  const appointment = yield* requestBooking(ctx, request, { clientId: client?.id });
  return {
    ...(OUTCOMES[appointment.status] ?? OUTCOMES[holdsTime(appointment) ? "booked" : "off"]),
    summary: yield* describeAppointment(ctx, appointment),
    calendar: holdsTime(appointment) && link(`/calendar/${appointment.id}.ics`),
  };
}

export const timeForm = { path: "/time", fields: ["start", ...CONTACT_NAMES], page: timePage, submit };
