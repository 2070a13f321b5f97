import { countOf } from "../../core/words.js";
import { formatDayAndTime, formatTime } from "../../time/format.js";
import { isMove } from "./proposals.js";

// By act: the `question` before it, its button's `action`, and what is said once it is `done`.

const datesOr = (preposition, { dates }) => (dates.length > 1 ? `${countOf(dates.length, "date")}, from` : preposition);
const onDates = ({ dates }) => (dates.length > 1 ? ` on ${countOf(dates.length, "date")}` : "");

const booking = {
  done: (review, business) => `Booked ${datesOr("for", review)} ${formatDayAndTime(review.dates[0].start, business)}`,
};

const ACTS = {
  "appointment.book": booking,
  "visit.book": booking,
  "appointment.save": { done: () => "Appointment saved" },
  "appointment.setStatus": {
    question: "Accept this request?",
    action: "Accept request",
    done: () => "Request accepted",
  },
  "appointment.reinstate": {
    question: "Reopen this appointment?",
    action: "Reopen appointment",
    done: () => "Appointment reopened",
  },
};

const MOVES = {
  start: {
    question: "Move this appointment?",
    action: "Move appointment",
    done: (review, business) => `Moved ${datesOr("to", review)} ${formatDayAndTime(review.dates[0].start, business)}`,
  },
  staffId: {
    question: "Reassign this appointment?",
    action: "Reassign appointment",
    done: (review) => `Reassigned to ${review.memberName}${onDates(review)}`,
  },
  length: {
    question: "Change its length?",
    action: "Change length",
    done: (review, business) => `Now ends at ${formatTime(review.lead.end, business)}${onDates(review)}`,
  },
};

/** The words for a proposal. A move is named by what it changes. */
export const actOf = (proposal, { changes }) =>
  isMove(proposal)
    ? MOVES[Object.keys(MOVES).find((aspect) => changes.includes(aspect)) ?? "start"]
    : ACTS[proposal.type];
