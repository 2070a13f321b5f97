import path from "node:path";

import { ROOT } from "../run.js";

/** The folders of domain/, lowest first. Each may import itself and those before it. */
const LAYERS = [
  "time",
  "core",
  "money",
  "notifications",
  "images",
  "deviceCalendar",
  "business",
  "clients",
  "inventory",
  "messages",
  "schedule",
  "schedule/booking",
  "schedule/agenda",
  "checkout/sale",
  "checkout/payment",
  "checkout/refund",
  "checkout/books",
  "checkout/receipts",
  "checkout/cart",
  "checkout",
  "analytics",
  "marketing",
  "presence",
  "clientRemoval",
  "administration",
  "testing",
];

/** A file directly in domain/ gathers the layers, so it is above them all. */
function layerOf(file) {
  const name = path.relative(path.join(ROOT, "domain"), file).replaceAll(path.sep, "/");
  if (!name.includes("/")) return LAYERS.length;
  const [nearest] = LAYERS.filter((folder) => name.startsWith(`${folder}/`)).sort((a, b) => b.length - a.length);
  return LAYERS.indexOf(nearest);
}

export const domainLayers = {
  create(context) {
    const own = layerOf(context.filename);
    return {
      Program(node) {
        if (own < 0) context.report({ node, message: "Give this folder a place in scripts/lint/domainLayers.js." });
      },
      "ImportDeclaration, ExportNamedDeclaration[source]"({ source }) {
        if (!source.value.startsWith(".")) return;
        if (layerOf(path.resolve(path.dirname(context.filename), source.value)) > own) {
          context.report({ node: source, message: `domain/${LAYERS[own]} may not depend on a layer above it.` });
        }
      },
    };
  },
};
