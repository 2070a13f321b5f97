import { statusLooks } from "../../components/AppointmentStatus.js";

export const hasArrived = ({ arrivedAt, status }) => Boolean(arrivedAt) && status === "confirmed";

const ARRIVED = { title: "Arrived", tone: "brand", icon: "enter-outline" };

/** An entry's status as a word, a colour and an icon, with a client who is here told apart. */
export const lookOf = (entry) => (hasArrived(entry) ? ARRIVED : statusLooks[entry.status]);

/** The small signs that an entry carries, the weightiest first, each with an `icon` and its meaning in `words`. */
export const marksOf = (entry) =>
  [
    entry.alert && { icon: "warning", words: `Alert: ${entry.alert}`, urgent: true },
    entry.depositCents > 0 && { icon: "wallet-outline", words: "Deposit paid" },
    entry.note && { icon: "document-text-outline", words: "Has a note" },
    entry.repeatWeeks && { icon: "repeat", words: `Every ${entry.repeatWeeks} wk` },
  ].filter(Boolean);

/** All that an entry's remark and marks say, for a screen reader. */
export const spokenMarks = (entry) =>
  [...new Set([entry.remark, entry.isNew && "New client", ...marksOf(entry).map(({ words }) => words)])].filter(
    Boolean,
  );
