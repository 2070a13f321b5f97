/** Where a client's notices go, as `{ channel, to }`: their email, else their phone, else null. */
export function contactOf({ email, phone }) {
  if (email) return { channel: "email", to: email };
  return phone ? { channel: "sms", to: phone } : null;
}
