import { html } from "./html.js";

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
