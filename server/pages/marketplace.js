import { z } from "zod";

import { optionalText, parseInput } from "../../domain/core/fields.js";
import { html } from "../../domain/core/html.js";
import { limits } from "../../domain/core/limits.js";
import { fold } from "../../domain/core/search.js";
import { bookingPath } from "../../domain/presence/channels.js";
import { keyColumn } from "../records/lookups.js";
import { sendPage, servePages } from "./layout.js";
import { field, scoreLine } from "./parts.js";

const PER_PAGE = 20;
const WORDS_SEARCHED = 8;

const marketplaceQuery = z.object({
  q: optionalText("The search", limits.nameLength).default(""),
  page: z.coerce.number().int().min(1).max(100_000).catch(1),
});

/** A word may be in a business's name, address or description, or in the name of a service that it shows. */
const mentions = (word) => (eb) =>
  eb.or([
    eb(`business.${keyColumn("businesses", "search")}`, "like", `%${word}%`),
    eb.exists(
      eb
        .selectFrom("records as service")
        .select("service.id")
        .whereRef("service.businessId", "=", "business.businessId")
        .where("service.kind", "=", "services")
        .where(`service.${keyColumn("services", "search")}`, "like", `%${word}%`),
    ),
  ]);

async function findBusinesses({ db, settings }, { q, page }) {
  let query = db
    .selectFrom("businessClocks")
    // A cross join keeps SQLite from walking every record to find the businesses.
    .crossJoin("records as business")
    .select("business.body")
    .whereRef("business.businessId", "=", "businessClocks.businessId")
    .where("closedAt", "is", null)
    .where("business.kind", "=", "businesses");
  if (!settings.localMode) query = query.where("sample", "=", 0);
  // Folding has removed "%" and "_", so a word is never a pattern.
  for (const word of fold(q).split(" ").filter(Boolean).slice(0, WORDS_SEARCHED)) query = query.where(mentions(word));
  const rows = await query
    .orderBy(`business.${keyColumn("businesses", "search")}`)
    .orderBy("business.id")
    .limit(PER_PAGE + 1)
    .offset((page - 1) * PER_PAGE)
    .execute();
  return { businesses: rows.slice(0, PER_PAGE).map(({ body }) => JSON.parse(body)), more: rows.length > PER_PAGE };
}

const listing = (business) =>
  html`<a class="card" href="${bookingPath(business.id)}">
    <div>
      <h2>${business.name}</h2>
      ${scoreLine(business)} ${business.address && html`<p class="muted">${business.address}</p>`}
    </div>
    ${business.description && html`<p class="clamped">${business.description}</p>`}
  </a>`;

export async function marketplacePage(app, services) {
  await servePages(app);

  app.get("/marketplace", { config: { access: "public", perMinute: 120 } }, async ({ query }, reply) => {
    const { q, page } = parseInput(marketplaceQuery, query);
    const { businesses, more } = await findBusinesses(services, { q, page });
    const pageLink = (label, number) =>
      html`<a class="button secondary" href="/marketplace?${new URLSearchParams({ q, page: number })}">${label}</a>`;
    const attributes = html`type="search" maxlength="${limits.nameLength}" placeholder="Name, place or service"`;
    const nothing = q ? `Nothing matches “${q}”. Try fewer words.` : "No business is listed here yet.";

    const body = html`<h1>Find your next appointment</h1>
      <form class="card" role="search">
        ${field({ name: "q", label: "Salon or service", value: q, attributes })}
        <button class="button">Search</button>
      </form>
      ${businesses.length ? businesses.map(listing) : html`<p class="card">${nothing}</p>`}
      ${more && pageLink("Next page", page + 1)} ${page > 1 && pageLink("Previous page", page - 1)}`;
    return sendPage(reply, { title: "Chairside marketplace", body, listed: true });
  });
}
