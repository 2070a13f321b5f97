import { html } from "../../core/html.js";

const textRow = ({ label, value, note }) => `${label}${note ? ` (${note})` : ""}: ${value}`;
const block = (lines) => lines.filter(Boolean).join("\n");
const heading = ({ businessName, address, title, when, clientName, practiceNote }) => [
  ...[businessName, address, title, when],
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
    ["Thank you."],
  ]
    .map(block)
    .join("\n\n"),
});

/** A text leaves out the items, except gift cards, whose codes the client needs. */
export const receiptText = (receipt) => ({
  text: block([
    `${receipt.businessName}: ${receipt.title}, ${receipt.when}`,
    receipt.practiceNote,
    ...[...receipt.items.filter((item) => item.isGiftCard), totalRow(receipt), ...receipt.payments].map(textRow),
  ]),
});

const table = (rows, className = "") =>
  html`<table class="${className}">
    ${rows.map(
      ({ label, value, note }) =>
        html`<tr>
          <td>${label}${note && html`<small>${note}</small>`}</td>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;

/** A whole page, in black on white, for printing or saving as a PDF. */
export function receiptPage(receipt) {
  const [name, ...facts] = heading(receipt).filter(Boolean);
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${receipt.title}</title>
          <style>
            body {
              max-width: 420px;
              margin: 32px auto;
              font:
                14px/1.5 system-ui,
                sans-serif;
              overflow-wrap: anywhere;
            }
            h1,
            p {
              margin: 0;
              text-align: center;
            }
            table {
              width: 100%;
              margin: 12px 0;
              padding-top: 12px;
              border-top: 1px solid;
            }
            td + td {
              text-align: right;
              vertical-align: top;
              white-space: nowrap;
            }
            small {
              display: block;
            }
            .total {
              font-size: 18px;
              font-weight: bold;
            }
          </style>
        </head>
        <body>
          <h1>${name}</h1>
          ${facts.map((fact) => html`<p>${fact}</p>`)} ${table(receipt.items)} ${table(receipt.figures)}
          ${table([totalRow(receipt)], "total")} ${table(receipt.payments)}
          <p>Thank you.</p>
        </body>
      </html>`,
  );
}
