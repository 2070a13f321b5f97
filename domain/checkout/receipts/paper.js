import { html } from "../../core/html.js";

/** Rows of `{ label, value, note?, strong? }`. */
export const table = (rows, className = "") =>
  html`<table class="${className}">
    ${rows.map(
      ({ label, value, note, strong }) =>
        html`<tr class="${strong && "strong"}">
          <td>${label}${note && html`<small>${note}</small>`}</td>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;

/** A whole page, in black on white, for printing or saving as a PDF. */
export function printedPage(title, heading, body) {
  const [name, ...facts] = heading.filter(Boolean);
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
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
            h2 {
              margin: 24px 0 0;
              font-size: 16px;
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
            .strong {
              font-weight: bold;
            }
            .total {
              font-size: 18px;
              font-weight: bold;
            }
          </style>
        </head>
        <body>
          <h1>${name}</h1>
          ${facts.map((fact) => html`<p>${fact}</p>`)} ${body}
        </body>
      </html>`,
  );
}
