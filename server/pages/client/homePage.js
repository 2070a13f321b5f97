import { html } from "../../../domain/core/html.js";
import { hasUnsubscribed } from "../../../domain/marketing/consent.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { appointmentsAhead, whyFixed } from "../../../domain/presence/ownAppointments.js";
import { priceOf } from "../../../domain/schedule/prices.js";
import { formatDayAndTime } from "../../../domain/time/format.js";
import { notice } from "../parts.js";

const OUTCOMES = new Map([
  ["cancelled", "Your appointment is cancelled."],
  ["moved", "Your appointment has moved."],
  ["reviewed", "Thank you. Your review is published."],
  ["unsubscribed", "You are unsubscribed. You will still hear about your own appointments."],
  ["subscribed", "You will get news and offers."],
]);

export const outcomeNotice = (done) => OUTCOMES.has(done) && notice(OUTCOMES.get(done), "success");

function* appointmentArticle(db, { business, path }, appointment, now) {
  const service = yield* db.need("services", appointment.serviceId);
  const member = yield* db.need("staff", appointment.staffId);
  const priceCents = yield* priceOf(db, appointment);
  const fixed = whyFixed(appointment, business, now);
  const [tone, status] = appointment.status === "requested" ? ["warning", "Requested"] : ["success", "Confirmed"];
  return html`<article class="card">
    <div class="row">
      <h3>${formatDayAndTime(appointment.start, business)}</h3>
      <span class="pill ${tone}">${status}</span>
    </div>
    <p class="muted">${service.name} with ${member.name} · ${formatMoney(priceCents, business.currency)}</p>
    <div class="chips">
      ${!fixed && html`<a class="chip" href="${path}/move/${appointment.id}">Move</a> <a class="chip" href="${path}/cancel/${appointment.id}">Cancel</a>`}
      <a class="chip" href="${path}/book/calendar/${appointment.id}.ics">Add to calendar</a>
    </div>
    ${fixed && html`<p class="muted">${fixed}</p>`}
  </article>`;
}

/** A client's own page. `done` names what they have just finished. */
export function* homePage(db, visitor, { done, now }) {
  const { business, client, path } = visitor;
  const articles = [];
  for (const appointment of yield* appointmentsAhead(db, client.id, now)) {
    articles.push(yield* appointmentArticle(db, visitor, appointment, now));
  }

  const body = html`<header>
      <h1>Your appointments</h1>
      <p class="muted">${client.name}, at ${business.name}</p>
    </header>
    ${outcomeNotice(done)} ${articles.length ? articles : html`<p class="card">You have nothing booked.</p>`}
    <a class="button" href="${path}/book">Book an appointment</a>
    <a class="button secondary" href="${path}/messages">Messages</a>
    ${client.lastVisitAt && html`<a class="button secondary" href="${path}/review">Leave a review</a>`}
    <div class="footer">
      ${!client.marketingOptIn && html`<form method="post" action="${path}/subscribe"><button class="link">Get news and offers</button></form>`}
      ${!hasUnsubscribed(client) && html`<a class="link" href="${path}/unsubscribe">Unsubscribe</a>`}
    </div>`;
  return { title: `Your appointments at ${business.name}`, body };
}
