import { randomUUID } from "node:crypto";

import { html } from "../../domain/core/html.js";
import { limits } from "../../domain/core/limits.js";
import { messagesWith } from "../../domain/messages/queries.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { field, notice, typed } from "../pages/parts.js";

const LATEST_SHOWN = 200;

function bubble({ business, path }, { sender, text, imageId, sentAt }) {
  const author = sender === "client" ? "You" : business.name;
  return html`<article class="bubble ${sender === "client" && "mine"}">
    ${imageId && html`<img src="${path}/images/${imageId}" alt="Photo from ${author}" loading="lazy" />`} ${typed(text)}
    <p class="muted">${author} · ${formatDayAndTime(sentAt, business)}</p>
  </article>`;
}

/** The client's side of their thread. After a `refusal`, the form holds their `text` again. */
export function* conversationPage(db, visitor, { text, refusal } = {}) {
  const { business, client, path } = visitor;
  const messages = (yield* messagesWith(db, client.id)).slice(-LATEST_SHOWN);
  const errorIn = (name) => refusal?.field === name && refusal.message;

  const body = html`<header>
      <h1>Messages</h1>
      <p class="muted">${client.name}, with ${business.name}</p>
    </header>
    ${messages.length ? messages.map((message) => bubble(visitor, message)) : html`<p class="card">No messages yet.</p>`}
    <form id="reply" class="card" method="post" action="${path}/messages" enctype="multipart/form-data">
      ${refusal && !errorIn("text") && !errorIn("image") && notice(refusal.message, "danger")}
      <input type="hidden" name="id" value="${randomUUID()}" />
      ${field({
        name: "text",
        label: "Your message",
        value: text,
        error: errorIn("text"),
        multiline: true,
        attributes: html`maxlength="${limits.messageLength}"`,
      })}
      ${field({
        name: "image",
        label: "Photo (optional)",
        error: errorIn("image"),
        attributes: html`type="file" accept="image/jpeg,image/png,image/webp"`,
      })}
      <button class="button">Send</button>
    </form>`;
  const back = { href: path, label: "Your appointments" };
  return { title: `Messages with ${business.name}`, back, body, status: refusal?.status };
}
