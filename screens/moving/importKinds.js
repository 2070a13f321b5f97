import { countOf } from "../../domain/core/words.js";

/** In the order that suits a move, since appointments and balances name clients and services. */
export const IMPORT_KINDS = {
  clients: { noun: "client", icon: "people-outline", title: "Clients", subtitle: "A spreadsheet, or contact cards" },
  services: { noun: "service", icon: "cut-outline", title: "Services", subtitle: "Names, durations and prices" },
  products: { noun: "product", icon: "cube-outline", title: "Products", subtitle: "Prices, barcodes and stock" },
  appointments: {
    noun: "appointment",
    icon: "calendar-outline",
    title: "Appointments",
    subtitle: "A spreadsheet, or a calendar file",
  },
  giftCards: {
    noun: "gift card",
    icon: "gift-outline",
    title: "Gift cards",
    subtitle: "Codes and what is left on them",
  },
  clientPackages: {
    noun: "package",
    icon: "albums-outline",
    title: "Package balances",
    subtitle: "Sessions that clients have left",
  },
};

export const countOfKind = (count, kind) => countOf(count, IMPORT_KINDS[kind].noun);

/** How an import stands, in a few words. */
export function outcomeOf({ state, kind, added, updated, takenBack }) {
  if (takenBack) return takenBack.kept ? `${takenBack.removed} taken back, ${takenBack.kept} kept` : "Taken back";
  if (state === "running") return "Importing";
  if (state === "failed")
    return added || updated ? `Stopped after ${countOfKind(added + updated, kind)}` : "Nothing was imported";
  if (added) return `${countOfKind(added, kind)} added`;
  return updated ? `${countOfKind(updated, kind)} filled in` : "Nothing new";
}
