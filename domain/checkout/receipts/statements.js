import { asOf } from "../../business/pastDetails.js";
import { taxNameOf } from "../../business/tax.js";
import { html } from "../../core/html.js";
import { countOf, dotted } from "../../core/words.js";
import { formatMoney } from "../../money/currency.js";
import { formatDayAndTime, formatTime } from "../../time/format.js";
import { countTill } from "../books/till.js";
import { isStoredValue, METHOD_NAMES } from "../payment/paymentInput.js";
import { printedPage, table } from "./paper.js";

// A statement is a list of `{ title, rows }`, the same on screen and on paper. A row is
// `{ label, value, note?, strong?, figure? }`, where `figure` names the entries behind it.

const moneyOf =
  ({ currency }) =>
  (cents) =>
    formatMoney(cents, currency);

const section = (title, rows) => ({ title, rows: rows.filter(Boolean) });

export function differenceWords(cents, business) {
  if (cents === 0) return "exactly right";
  return `${moneyOf(business)(Math.abs(cents))} ${cents < 0 ? "short" : "over"}`;
}

const methodRows = (methods, money) =>
  methods
    .filter(({ method, count, refundedCents }) => method === "cash" || count || refundedCents)
    .map(({ method, count, refundedCents, netCents }) => ({
      label: METHOD_NAMES[method],
      note: countOf(count, "payment") + (refundedCents ? ` · ${money(refundedCents)} refunded` : ""),
      value: money(netCents),
      figure: `method:${method}`,
    }));

/** A period's books: the money that came in, and what it was for. The two totals are always equal. */
export function booksStatement(books, business) {
  const money = moneyOf(business);
  const taxName = taxNameOf(business);
  const row = (label, figure, note) => ({ label, figure, note, value: money(books[`${figure}Cents`]) });
  const ifAny = (label, figure, note) => books[`${figure}Cents`] !== 0 && row(label, figure, note);
  const surcharges = books.feeCents ? `, with ${money(books.feeCents)} of card surcharges` : "";
  const rateRow = ({ ratePct, netCents, taxCents }) => ({
    label: ratePct ? `${taxName} ${ratePct}%` : "Not taxed",
    note: `On ${money(netCents)} of revenue`,
    value: money(taxCents),
    figure: ratePct ? `tax:${ratePct}` : "revenue:0",
  });
  return [
    section("Money by method", [...methodRows(books.methods, money), { ...row("Takings", "money"), strong: true }]),
    section("What it was for", [
      row("Revenue", "revenue", `${countOf(books.saleCount, "sale")}, after discounts and refunds${surcharges}`),
      row(taxName, "tax"),
      row("Tips", "tip"),
      ifAny("Prepaid", "prepaid", "Gift cards and deposits sold, less those spent"),
      ifAny("Unsettled", "unsettled", "Part payments, overpayments and refunds due"),
      { ...row("Total", "money"), strong: true },
    ]),
    section(`${taxName} by rate`, books.taxes.some(({ ratePct }) => ratePct) ? books.taxes.map(rateRow) : []),
    section("Paid for earlier, so not in the takings", methodRows(books.storedValue, money)),
    section("Other cash, not in the takings", [
      ifAny("Paid in", "paidIn"),
      books.paidOutCents !== 0 && { ...row("Paid out", "paidOut"), value: money(-books.paidOutCents) },
    ]),
  ].filter(({ rows }) => rows.length);
}

/** A `tillReport`'s day. Its drawer lists the other cash. */
export function takingsStatement({ methods, netCents, ...report }, business) {
  const byKind = { methods: methods.filter((row) => !isStoredValue(row)), storedValue: methods.filter(isStoredValue) };
  return booksStatement({ ...report, ...byKind, moneyCents: netCents, paidInCents: 0, paidOutCents: 0 }, business);
}

/** What has entered and left the drawer all day. */
export const drawerRows = ({ cashCents, paidInCents, paidOutCents }, business) =>
  [
    ["Cash taken, less refunds", cashCents],
    ...(paidInCents ? [["Paid in", paidInCents]] : []),
    ...(paidOutCents ? [["Paid out", -paidOutCents]] : []),
  ].map(([label, cents]) => ({ label, value: moneyOf(business)(cents) }));

/** A closed till's figures as they were counted, then the cash since. */
export function closedRows({ till, afterCloseCents }, business) {
  const money = moneyOf(business);
  return [
    { label: "Opening float", value: money(till.floatCents) },
    { label: "Cash until closing", value: money(till.expectedCents - till.floatCents) },
    { label: "Expected in the drawer", value: money(till.expectedCents) },
    { label: "Counted", value: money(till.countedCents) },
    { label: "Difference", value: differenceWords(till.differenceCents, business), strong: true },
    ...(afterCloseCents ? [{ label: "Cash after closing", value: money(afterCloseCents), strong: true }] : []),
  ];
}

/** "Tue 12 January, 6:00 pm, by Ana" */
export const describeCount = ({ closedAt, closedBy }, business, names) =>
  formatDayAndTime(closedAt, asOf(business, closedAt)) + (names[closedBy] ? `, by ${names[closedBy]}` : "");

/** "2:10 pm · Ana" */
export const describeMove = ({ at, createdBy }, business, names) =>
  dotted(formatTime(at, asOf(business, at)), names[createdBy]);

export const earlierCountsSection = ({ till }, business, names) =>
  section(
    "Earlier counts",
    (till?.earlierCounts ?? []).map((count) => ({
      label: `${moneyOf(business)(count.countedCents)} counted`,
      note: describeCount(count, business, names),
      value: differenceWords(count.differenceCents, business),
    })),
  );

/** The whole of a `tillReport`. `names` are the members', by id. */
export function tillStatement(report, business, names) {
  const { till, moves, drawerCents } = report;
  const money = moneyOf(business);
  const floatCents = till?.floatCents ?? 0;
  const note = till?.note && { label: "Note", note: till.note, value: "" };
  const moveRow = (move) => ({
    label: move.reason,
    note: describeMove(move, business, names),
    value: money(move.amountCents),
  });
  return [
    till?.closedAt
      ? section(`Closed ${describeCount(till, business, names)}`, [...closedRows(report, business), note])
      : section("Not closed", [
          { label: "Opening float", value: money(floatCents) },
          ...drawerRows(report, business),
          { label: "Expected in the drawer", value: money(countTill(drawerCents, floatCents).expectedCents) },
          note,
        ]),
    section("Paid in and out", moves.map(moveRow)),
    ...takingsStatement(report, business),
    earlierCountsSection(report, business, names),
  ].filter(({ rows }) => rows.length);
}

/** An `owedReport`. Each row also has its record's `id`, and its holder's `clientId` where that is known. */
export function owedStatement({ giftCards, packages, credit }, business) {
  const money = moneyOf(business);
  const listed = (title, { cents, holders }, wordsOf) =>
    section(
      `${title}: ${money(cents)}`,
      holders.map((holder) => ({
        id: holder.id,
        clientId: holder.clientId,
        value: money(holder.cents),
        ...wordsOf(holder),
      })),
    );
  return [
    listed("Deposits and credit", credit, ({ name }) => ({ label: name })),
    listed("Package sessions", packages, ({ name, clientName, sessions }) => ({
      label: clientName ?? name,
      note: `${name} · ${countOf(sessions, "session")} left`,
    })),
    listed("Gift cards", giftCards, ({ name, clientName }) => ({
      label: name,
      note: clientName && `Bought by ${clientName}`,
    })),
  ].filter(({ rows }) => rows.length);
}

export const statementPage = (title, sections, business) =>
  printedPage(
    title,
    [business.name, business.address, business.taxNumber && `${taxNameOf(business)} no. ${business.taxNumber}`, title],
    sections.map(
      (part) =>
        html`<h2>${part.title}</h2>
          ${table(part.rows)}`,
    ),
  );
