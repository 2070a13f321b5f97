import { randomUUID } from "node:crypto";

import { html } from "../../../domain/core/html.js";
import { limits } from "../../../domain/core/limits.js";
import { bookingWeek } from "../../../domain/presence/bookingWeek.js";
import { formatDate, formatTime } from "../../../domain/time/format.js";
import { field, notice } from "../parts.js";
import { lengthAndPrice } from "./businessPage.js";

const CONTACT_FIELDS = [
  { name: "name", label: "Your name", attributes: html`autocomplete="name" maxlength="${limits.nameLength}" required` },
  { name: "email", label: "Email", attributes: html`type="email" autocomplete="email"` },
  { name: "phone", label: "Mobile number", attributes: html`type="tel" autocomplete="tel"` },
];

const chip = (href, current, words) =>
  html`<a class="chip" href="${href}" aria-current="${String(current)}">${words}</a>`;

function dayChip({ date, starts }, chosen, linkTo, business) {
  const words = html`<span>${formatDate(date, business, "ddd")}</span> <span>${formatDate(date, business, "D")}</span>`;
  return starts.length
    ? chip(linkTo({ date }), date === chosen?.date, words)
    : html`<span class="chip">${words}</span>`;
}

function weekCard({ days, chosen, earlier, later }, linkTo, business) {
  const step = (date, label, arrow) =>
    date && html`<a class="chip" aria-label="${label}" href="${linkTo({ date })}">${arrow}</a>`;
  return html`<nav class="card" aria-label="Day">
    <div class="row">
      <h3>${formatDate((chosen ?? days[0]).date, business, "MMMM YYYY")}</h3>
      ${step(earlier, "Earlier week", "‹")} ${step(later, "Later week", "›")}
    </div>
    <div class="week">${days.map((day) => dayChip(day, chosen, linkTo, business))}</div>
  </nav>`;
}

function requestForm({ business, client }, { date, starts }, action, { entered, refusal }) {
  const timeChip = (start) =>
    html`<label class="chip">
      <input type="radio" name="start" value="${start}" required ${start === entered.start && "checked"} />
      ${formatTime(start, business)}
    </label>`;
  const contactField = (spec) =>
    field({ ...spec, value: entered[spec.name], error: refusal?.field === spec.name && refusal.message });

  return html`<form class="stack" method="post" action="${action}">
    <input type="hidden" name="attempt" value="${randomUUID()}" />
    <div class="card">
      <fieldset>
        <legend>${formatDate(date, business, "dddd D MMMM")}</legend>
        <div class="chips even">${starts.map(timeChip)}</div>
      </fieldset>
      <p class="muted">Times are local to ${business.timeZone.split("/").at(-1).replaceAll("_", " ")}.</p>
    </div>
    ${
      !client &&
      html`<div class="card">
        ${CONTACT_FIELDS.map(contactField)}
        <p class="muted">Leave an email or a mobile number, so that you hear back.</p>
      </div>`
    }
    <button class="button">Request this time</button>
  </form>`;
}

/** Who, which day and what time, and a stranger's contact. After a `refusal`, what was `entered` is kept. */
export async function timePage({ records, now }, visitor, { offer, staffId, date, entered = {}, refusal }) {
  const { business, link } = visitor;
  const week = await records.read(business.id, bookingWeek, { serviceId: offer.id, staffId, date, now: now() });
  const linkTo = (changes) =>
    link("/time", { serviceId: offer.id, staffId, date: week.chosen?.date ?? date, ...changes });
  const besideField = week.chosen && CONTACT_FIELDS.some(({ name }) => name === refusal?.field);

  const body = html`<header>
      <h1>${offer.name}</h1>
      <p class="muted">${lengthAndPrice(offer, business)}</p>
    </header>
    ${refusal && !besideField && notice(refusal.message, "danger")}
    ${
      offer.team.length > 1 &&
      html`<nav class="chips" aria-label="With">
        ${[{ name: "Anyone" }, ...offer.team].map(({ id, name }) => chip(linkTo({ staffId: id }), id === staffId, name))}
      </nav>`
    }
    ${weekCard(week, linkTo, business)}
    ${week.chosen ? requestForm(visitor, week.chosen, linkTo(), { entered, refusal }) : notice("No time is free in this week. Try a later one.")}`;
  return {
    title: `${offer.name} at ${business.name}`,
    body,
    head: html`<script type="module" src="/pages/keepTyped.js"></script>`,
    back: { href: link(), label: business.name },
    status: refusal?.status,
  };
}
