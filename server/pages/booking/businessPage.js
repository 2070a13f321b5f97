import { describeDay } from "../../../domain/business/hours.js";
import { byCategory } from "../../../domain/business/queries.js";
import { html } from "../../../domain/core/html.js";
import { formatMoney } from "../../../domain/money/currency.js";
import { offersFor } from "../../../domain/presence/offers.js";
import { profilePhotosOf } from "../../../domain/presence/presenceChanges.js";
import { closuresAhead, describeDates } from "../../../domain/schedule/rosterWeek.js";
import { WEEKDAY_NAMES, weekdaysOf } from "../../../domain/time/dates.js";
import { formatDay, formatDuration } from "../../../domain/time/format.js";
import { dateOf } from "../../../domain/time/zone.js";
import { latestRecords } from "../../records/lookups.js";
import { scoreLine, stars, typed } from "../parts.js";
import { sharingData } from "./sharingData.js";

const REVIEWS_SHOWN = 20;

const spanOf = (values, format) => [...new Set([Math.min(...values), Math.max(...values)])].map(format).join(" – ");

/** "45 min · $50.00 – $65.00" for some of an offer's team. */
export function lengthAndPrice(team, { currency }) {
  const [lengths, prices] = ["durationMin", "priceCents"].map((term) => team.map((member) => member[term]));
  return `${spanOf(lengths, formatDuration)} · ${spanOf(prices, (cents) => formatMoney(cents, currency))}`;
}

const offerRow = (offer, { business, link }) =>
  html`<div class="row">
    <div>
      <h3>${offer.name}</h3>
      <p class="muted">${lengthAndPrice(offer.team, business)}</p>
    </div>
    <a class="button secondary small" aria-label="Book ${offer.name}" href="${link("/time", { serviceId: offer.id })}"
      >Book</a
    >
  </div>`;

const offerGroup = ({ title, items }, visitor) =>
  html`<h2>${title ?? "Services"}</h2>
    <div class="card">${items.map((offer) => offerRow(offer, visitor))}</div>`;

const reviewArticle = (review, business) =>
  html`<article class="card">
    <div class="row">
      <div>
        <h3>${review.author}</h3>
        <p class="muted">${formatDay(review.createdAt, business, "D MMMM YYYY")}</p>
      </div>
      ${stars(review.rating)}
    </div>
    ${typed(review.text)}
    ${review.reply && html`<div class="notice"><strong>${business.name} replied</strong>${typed(review.reply)}</div>`}
  </article>`;

const hoursRow = (business, day) =>
  html`<div class="hours">
    <span>${WEEKDAY_NAMES[day]}</span><span class="muted">${describeDay(business.hours[day], business)}</span>
  </div>`;

export async function businessPage(services, visitor) {
  const { business, client, source, home } = visitor;
  const offers = await services.records.read(business.id, offersFor, client?.id);
  const closures = await services.records.read(business.id, closuresAhead, dateOf(services.now(), business.timeZone));
  const reviews = await latestRecords(services.db, business.id, "reviews", REVIEWS_SHOWN);
  const photos = profilePhotosOf(business).map((id) => `/book/${business.id}/photos/${id}`);

  const body = html`<header>
      <h1>${business.name}</h1>
      ${scoreLine(business)} ${business.address && html`<p class="muted">${business.address}</p>`}
    </header>
    ${
      photos.length > 0 &&
      html`<div class="photos" tabindex="0" role="group" aria-label="Photos">
        ${photos.map((path, index) => html`<img src="${path}" alt="Photo ${index + 1} of ${business.name}" loading="lazy" />`)}
      </div>`
    }
    ${typed(business.description)}
    ${offers.length ? byCategory(offers).map((group) => offerGroup(group, visitor)) : html`<p class="card">Nothing can be booked online just now.</p>`}
    <h2>Opening hours</h2>
    <div class="card">
      ${weekdaysOf(business).map((day) => hoursRow(business, day))}
      ${closures.map((closure) => html`<p class="notice warning">Closed ${describeDates(closure, business)}</p>`)}
    </div>
    ${reviews.length > 0 && [html`<h2>Reviews</h2>`, reviews.map((review) => reviewArticle(review, business))]}`;

  const head = !client && sharingData({ origin: services.origin(), business, source, offers, photos });
  return { title: business.name, body, head, back: home, listed: !client };
}
