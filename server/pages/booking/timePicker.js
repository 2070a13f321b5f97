import { html } from "../../../domain/core/html.js";
import { formatDate, formatTime } from "../../../domain/time/format.js";

export const chip = (href, current, words) =>
  html`<a class="chip" href="${href}" aria-current="${String(current)}">${words}</a>`;

function dayChip({ date, slots }, chosen, linkTo, business) {
  const words = html`<span>${formatDate(date, business, "ddd")}</span> <span>${formatDate(date, business, "D")}</span>`;
  return slots.length ? chip(linkTo({ date }), date === chosen?.date, words) : html`<span class="chip">${words}</span>`;
}

/** The days of a `bookingWeek`. `linkTo({ date })` is the page for another. */
export function weekCard({ days, chosen, earlier, later }, linkTo, business) {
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

/** A day's slots, as the `start` field of a form. `captionOf(slot)` may add a word under each. */
export function timesCard({ date, slots }, business, chosenStart, captionOf) {
  const timeChip = (slot) =>
    html`<label class="chip">
      <input type="radio" name="start" value="${slot.start}" required ${slot.start === chosenStart && "checked"} />
      ${formatTime(slot.start, business)} ${captionOf && html`<small>${captionOf(slot)}</small>`}
    </label>`;
  return html`<div class="card">
    <fieldset>
      <legend>${formatDate(date, business, "dddd D MMMM")}</legend>
      <div class="chips even">${slots.map(timeChip)}</div>
    </fieldset>
    <p class="muted">Times are local to ${business.timeZone.split("/").at(-1).replaceAll("_", " ")}.</p>
  </div>`;
}
