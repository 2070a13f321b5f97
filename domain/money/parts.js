import { sum } from "./arithmetic.js";

// A part is a payment, or one payment's share of a refund.

export const wentThrough = ({ status }) => status === "succeeded";

export const sumOfAmounts = (parts) => sum(parts, ({ amountCents }) => amountCents);
