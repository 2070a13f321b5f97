import { removesClient } from "../../domain/clientRemoval/deleteClient.js";
import { amendsAppointment, booksAppointment } from "../../domain/schedule/amendments.js";
import RefusedTimeFix from "../booking/RefusedTimeFix.js";
import DeletedClientFix from "./DeletedClientFix.js";

/** The component, if any, that takes a refused `{ entry }` and offers a better way out than trying again. */
export function fixFor({ change, error }) {
  if (!error || removesClient(change)) return null;
  if (error.code === "not_found" && error.details?.kind === "clients") return DeletedClientFix;
  return booksAppointment(change) || amendsAppointment(change) ? RefusedTimeFix : null;
}
