import { html } from "../../../domain/core/html.js";
import { bookingWeek } from "../../../domain/presence/bookingWeek.js";
import { slotsToMoveTo, visitToMove } from "../../../domain/presence/ownMoves.js";
import { dateOf } from "../../../domain/time/zone.js";
import { describeAppointment } from "../../notices/noticeText.js";
import { timesCard, weekCard } from "../booking/timePicker.js";
import { notice } from "../parts.js";

export function* movePage(db, { business, client, path }, { id, date, now, refusal }) {
  const visit = yield* visitToMove(db, client.id, id, now);
  const week = yield* bookingWeek(db, slotsToMoveTo, {
    visit,
    date: date ?? dateOf(visit[0].start, business.timeZone),
    now,
  });
  const linkTo = (query) => `${path}/move/${id}?date=${query.date}`;
  const lines = [];
  for (const part of visit) lines.push(html`<p class="muted">${yield* describeAppointment(db, part)}</p>`);

  const body = html`<header>
      <h1>Move your appointment</h1>
      ${lines}
    </header>
    ${refusal && notice(refusal.message, "danger")} ${weekCard(week, linkTo, business)}
    ${
      week.chosen
        ? html`<form class="stack" method="post" action="${linkTo(week.chosen)}">
            ${timesCard(week.chosen, business)} <button class="button">Move to this time</button>
          </form>`
        : [
            notice("No other time is free in this week."),
            html`<a class="button secondary" href="${path}/messages">Send a message</a>`,
          ]
    }`;
  return {
    title: "Move your appointment",
    body,
    back: { href: path, label: "Your appointments" },
    status: refusal?.status,
  };
}
