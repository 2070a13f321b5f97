import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

/** The files in cases/ hold made-up rows in other products' layouts. */
export const casePath = (name) => `server/imports/testing/cases/${name}.csv`;

export const caseFile = (name) => readFileSync(casePath(name));

export const sendFile = (user, kind, content, query = {}) =>
  user.post(`/imports/${kind}?${new URLSearchParams({ name: "file", ...query })}`, Buffer.from(content), {
    headers: { "content-type": "application/octet-stream" },
    maxBodyLength: Infinity,
  });

export async function reportWhen(user, id, isReady = ({ state }) => state !== "running") {
  for (;;) {
    const { body } = await user.get(`/imports/${id}`);
    if (isReady(body)) return body;
    await setTimeout(20);
  }
}

/** Imports a file as a test client's user, and gives the final report. */
export async function importFile(user, ...request) {
  const { status, body } = await sendFile(user, ...request);
  if (status !== 202) throw new Error(`The import got ${status}: ${body.error?.message}`);
  return reportWhen(user, body.id);
}

/** Some fields of each record of a kind, sorted. */
export const table = async (user, kind, ...fields) =>
  (await user.records(kind)).map((record) => fields.map((field) => record[field] ?? null)).sort();

export const takeBackAs = (server, { token }, { id }) =>
  server.request("DELETE", `/imports/${id}`, undefined, { token });

export const exportBytes = async (user, kind, range = {}) =>
  (await user.get(`/exports/${kind}.csv?${new URLSearchParams(range)}`, { responseType: "arraybuffer" })).body;

export const exportRows = async (...request) =>
  Papa.parse(String(await exportBytes(...request)), { header: true, delimiter: ",", skipEmptyLines: true }).data;

const SCHEMAS = "http://schemas.openxmlformats.org";
const NAMESPACES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;

function cellXml(cell, place) {
  if (typeof cell === "string") return `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return cell.serial ? `<c r="${place}" s="1"><v>${cell.serial}</v></c>` : `<c r="${place}"><v>${cell}</v></c>`;
}

/** A workbook of `{ sheet: rows }`. A cell is text, a number, or `{ serial }` for a date or time. */
export function workbookOf(sheets, properties = "") {
  const each = (items, xmlOf) => items.map((item, at) => xmlOf(item, at + 1)).join("");
  const rowXml = (cells, row) =>
    `<row r="${row}">${each(cells, (cell, at) => cellXml(cell, String.fromCharCode(64 + at) + row))}</row>`;
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
  const names = Object.keys(sheets);
  const parts = [
    [
      "workbook.xml",
      `<workbook ${NAMESPACES}><workbookPr ${properties}/><sheets>${each(names, (name, at) => `<sheet name="${name}" sheetId="${at}" r:id="r${at}"/>`)}</sheets></workbook>`,
    ],
    [
      "_rels/workbook.xml.rels",
      `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${link("s", "styles", "styles.xml")}${each(names, (_, at) => link(`r${at}`, "worksheet", `worksheets/sheet${at}.xml`))}</Relationships>`,
    ],
    ["styles.xml", `<styleSheet ${NAMESPACES}><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`],
    ...names.map((name, at) => [
      `worksheets/sheet${at + 1}.xml`,
      `<worksheet ${NAMESPACES}><sheetData>${each(sheets[name], rowXml)}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [`xl/${name}`, strToU8(xml)]))));
}
