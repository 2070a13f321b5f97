import { html } from "../../core/html.js";
import { printedPage, table } from "./paper.js";

const textRow = ({ label, value, note }) => [note ? `${label} (${note})` : label, value].filter(Boolean).join(": ");
const block = (lines) => lines.filter(Boolean).join("\n");
const heading = ({ businessName, address, taxId, title, when, clientName, practiceNote }) => [
  ...[businessName, address, taxId, title, when],
  ...[clientName && `For ${clientName}`, practiceNote],
];
const totalRow = ({ total }) => ({ label: "Total", value: total });

export const receiptEmail = (receipt) => ({
  subject: `${receipt.title} from ${receipt.businessName}`,
  text: [
    heading(receipt),
    receipt.items.map(textRow),
    [...receipt.figures, totalRow(receipt)].map(textRow),
    receipt.payments.map(textRow),
    receipt.balances.map(textRow),
    ...receipt.slips.map((slip) => slip.map(textRow)),
    ["Thank you."],
  ]
    .map(block)
    .filter(Boolean)
    .join("\n\n"),
});

/** A text leaves out the items, except gift cards and deposits, which the client will come back with. */
export const receiptText = (receipt) => ({
  text: block([
    `${receipt.businessName}: ${receipt.title}, ${receipt.when}`,
    receipt.practiceNote,
    ...receipt.items.filter((item) => item.isPrepaid).map(textRow),
    ...[...receipt.figures, totalRow(receipt), ...receipt.payments, ...receipt.balances].map(textRow),
    receipt.taxId,
  ]),
});

export const receiptPage = (receipt) =>
  printedPage(receipt.title, heading(receipt), [
    table(receipt.items),
    table(receipt.figures),
    table([totalRow(receipt)], "total"),
    table(receipt.payments),
    receipt.balances.length > 0 && table(receipt.balances),
    ...receipt.slips.map((slip) => table(slip)),
    html`<p>Thank you.</p>`,
  ]);
