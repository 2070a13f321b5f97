import { localDate, parseInput } from "../../../domain/core/fields.js";
import { html } from "../../../domain/core/html.js";
import { limits } from "../../../domain/core/limits.js";
import { Refusal } from "../../../domain/core/refusal.js";
import { countOf } from "../../../domain/core/words.js";
import { setConsent } from "../../../domain/marketing/consent.js";
import { cancelOwnAppointment, ownAppointment } from "../../../domain/presence/ownAppointments.js";
import { moveOwnVisit } from "../../../domain/presence/ownMoves.js";
import { leaveReview, publicName, RATINGS, reviewBy, reviewFields } from "../../../domain/presence/reviews.js";
import { describeAppointment } from "../../notices/noticeText.js";
import { parseChosenStart } from "../booking/timePage.js";
import { openClientLink } from "../clientLink.js";
import { sendPage, servePages } from "../layout.js";
import { field, formFields, notice } from "../parts.js";
import { homePage, outcomeNotice } from "./homePage.js";
import { movePage } from "./movePage.js";

/** Mail scanners open links, so each action is a page that asks, and only its button changes anything. */
const askingPage = ({ path }, { title, content, button, status }) => ({
  title,
  status,
  back: path && { href: path, label: "Your appointments" },
  body: html`<h1>${title}</h1>
    <form class="card" method="post">${content} <button class="button">${button}</button></form>`,
});

function reviewPage(visitor, { rating, text }, refusal) {
  const ratingChip = (value) =>
    html`<label class="chip">
      <input
        type="radio"
        name="rating"
        value="${value}"
        aria-label="${countOf(value, "star")}"
        required
        ${value === rating && "checked"}
      />
      ${value} ★
    </label>`;
  const content = html`${refusal && notice(refusal.message, "danger")}
    <fieldset>
      <legend>How was your visit?</legend>
      <div class="week">${RATINGS.map(ratingChip)}</div>
    </fieldset>
    ${field({ name: "text", label: "Your review", value: text, multiline: true, attributes: html`maxlength="${limits.reviewLength}"` })}
    <p class="muted">Anyone can read it, under the name ${publicName(visitor.client.name)}</p>`;
  return askingPage(visitor, {
    title: `Review ${visitor.business.name}`,
    content,
    button: "Publish review",
    status: refusal?.status,
  });
}

export async function clientPages(app, services) {
  const { records, now } = services;
  await servePages(app);
  // A mail program's one-click unsubscribe may be posted in this form, and says nothing that is needed.
  app.addContentTypeParser("multipart/form-data", { parseAs: "buffer" }, async () => ({}));

  const route = (method, page, handle) =>
    app[method](`/c/:token${page}`, { config: { access: "link", perMinute: 60 } }, async (request, reply) => {
      // Any link that was ever sent can unsubscribe, which shows nothing of the client.
      const visitor = await openClientLink(services, request.params.token, { evenIfEnded: page === "/unsubscribe" });
      return handle(visitor, request, reply);
    });
  const show = (page, render) =>
    route("get", page, async (visitor, request, reply) =>
      sendPage(reply, await records.read(visitor.business.id, render, visitor, request)),
    );
  async function perform({ business, client, path }, reply, done, rule, ...args) {
    await records.write(business.id, (ctx) => rule(ctx, client.id, ...args));
    if (path) return reply.redirect(`${path}?done=${done}`, 303);
    return sendPage(reply, {
      title: business.name,
      body: html`<h1>${business.name}</h1>
        ${outcomeNotice(done)}`,
    });
  }

  show("", (db, visitor, { query }) => homePage(db, visitor, { done: query.done, now: now() }));

  show("/cancel/:id", function* (db, visitor, { params }) {
    const summary = yield* describeAppointment(db, yield* ownAppointment(db, visitor.client.id, params.id));
    return askingPage(visitor, {
      title: "Cancel this appointment?",
      content: html`<p>${summary}</p>`,
      button: "Cancel appointment",
    });
  });
  route("post", "/cancel/:id", (visitor, { params }, reply) =>
    perform(visitor, reply, "cancelled", cancelOwnAppointment, params.id),
  );

  const showMove = (db, visitor, { params, query }, refusal) =>
    movePage(db, visitor, {
      id: params.id,
      date: parseInput(localDate("The date").optional(), query.date),
      now: now(),
      refusal,
    });
  show("/move/:id", showMove);
  route("post", "/move/:id", async (visitor, request, reply) => {
    try {
      const start = parseChosenStart(formFields(request.body, ["start"]).start);
      return await perform(visitor, reply, "moved", moveOwnVisit, request.params.id, start);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return sendPage(reply, await records.read(visitor.business.id, showMove, visitor, request, refusal));
    }
  });

  show("/unsubscribe", function* (db, visitor) {
    const content = html`<p>
      ${visitor.business.name} will stop sending you offers, review requests and reminders to rebook.
    </p>`;
    return askingPage(visitor, { title: "Unsubscribe?", content, button: "Unsubscribe" });
  });
  route("post", "/unsubscribe", (visitor, request, reply) =>
    perform(visitor, reply, "unsubscribed", setConsent, false),
  );
  route("post", "/subscribe", (visitor, request, reply) => perform(visitor, reply, "subscribed", setConsent, true));

  show("/review", function* (db, visitor) {
    return reviewPage(visitor, (yield* reviewBy(db, visitor.client.id)) ?? {});
  });
  route("post", "/review", async (visitor, { body }, reply) => {
    const { rating, text } = formFields(body, ["rating", "text"]);
    const entered = { rating: Number(rating), text };
    try {
      return await perform(visitor, reply, "reviewed", leaveReview, parseInput(reviewFields, entered));
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return sendPage(reply, reviewPage(visitor, entered, refusal));
    }
  });
}
