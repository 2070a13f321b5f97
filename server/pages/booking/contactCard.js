import { html } from "../../../domain/core/html.js";
import { limits } from "../../../domain/core/limits.js";
import { invalid } from "../../../domain/core/refusal.js";
import { field } from "../parts.js";

const CONTACT_FIELDS = [
  { name: "name", label: "Your name", attributes: html`autocomplete="name" maxlength="${limits.nameLength}" required` },
  { name: "email", label: "Email", attributes: html`type="email" autocomplete="email"` },
  { name: "phone", label: "Mobile number", attributes: html`type="tel" autocomplete="tel"` },
];
const NOTE = {
  name: "note",
  label: "Note (optional)",
  multiline: true,
  attributes: html`maxlength="${limits.requestNoteLength}"`,
};

export const CONTACT_NAMES = [...CONTACT_FIELDS, NOTE].map(({ name }) => name);

/** A stranger's contact, and anyone's note. After a `refusal`, what was `entered` is kept. */
export function contactCard({ client }, { entered, refusal }) {
  const filled = (spec) =>
    field({ ...spec, value: entered[spec.name], error: refusal?.field === spec.name && refusal.message });
  return html`<div class="card">
    ${!client && [CONTACT_FIELDS.map(filled), html`<p class="muted">Leave an email or a mobile number, so that you hear back.</p>`]}
    ${filled(NOTE)}
  </div>`;
}

export function requireContact({ email, phone }) {
  if (!email && !phone) throw invalid("Enter an email address or a mobile number.", "email");
}
