import { html } from "../../domain/core/html.js";
import { countOf } from "../../domain/core/words.js";
import { scoreOf } from "../../domain/presence/reviews.js";

/** `tone` is "brand", "success", "warning" or "danger". */
export const notice = (message, tone = "brand") =>
  html`<p class="notice ${tone}" role="${tone === "danger" ? "alert" : "status"}">${message}</p>`;

/** A labelled input with its error below. `attributes` is markup, such as html`type="email" required`. */
export function field({ name, label, value, error, attributes, multiline = false }) {
  const common = html`id="${name}" name="${name}" ${attributes}
  ${error && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`}`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${multiline ? html`<textarea ${common} rows="4">${value}</textarea>` : html`<input ${common} value="${value}" />`}
    ${error && html`<p class="error" id="${name}-error">${error}</p>`}
  </div>`;
}

/** Text as its writer typed it, line breaks included. */
export const typed = (text) => text && html`<p class="typed">${text}</p>`;

/** The named fields of a posted form, each as text. */
export const formFields = (body, names) =>
  Object.fromEntries(
    names.map((name) => [name, typeof body?.[name] === "string" ? body[name].replaceAll("\r\n", "\n") : ""]),
  );

export const stars = (rating) =>
  html`<span class="stars" role="img" aria-label="${rating} out of 5">${"★".repeat(rating).padEnd(5, "☆")}</span>`;

export function scoreLine(business) {
  const score = scoreOf(business);
  return (
    score &&
    html`<p class="muted"><strong class="stars">★ ${score.average}</strong> · ${countOf(score.count, "review")}</p>`
  );
}
