import { businessChanges } from "./administration/businessChanges.js";
import { restoreChanges } from "./administration/restoreChanges.js";
import { serviceChanges } from "./administration/serviceChanges.js";
import { staffChanges } from "./administration/staffChanges.js";
import { checkoutChanges } from "./checkout/checkoutChanges.js";
import { clientMerging } from "./clientRemoval/mergeClients.js";
import { clientChanges } from "./clients/clientChanges.js";
import { clientDeletion } from "./clientRemoval/deleteClient.js";
import { clientPhotoChanges } from "./clients/photoChanges.js";
import { imageChanges } from "./images/imageChanges.js";
import { productChanges } from "./inventory/productChanges.js";
import { clientLinkChanges } from "./marketing/clientLinks.js";
import { marketingChanges } from "./marketing/marketingChanges.js";
import { messageChanges } from "./messages/messageChanges.js";
import { notificationChanges } from "./notifications/notificationChanges.js";
import { presenceChanges } from "./presence/presenceChanges.js";
import { appointmentChanges } from "./schedule/appointmentChanges.js";
import { blockChanges } from "./schedule/blockChanges.js";
import { roomChanges } from "./schedule/roomChanges.js";
import { rosterChanges } from "./schedule/rosterChanges.js";
import { waitlistChanges } from "./schedule/waitlistChanges.js";

/*
 * Every change, by type. A definition has:
 *
 *   who           the capability that it needs, from core/capabilities.js
 *   refusal       what someone without it is told
 *   input         the zod schema of `data`
 *   describe      a short phrase for Needs attention, from the raw data
 *   apply         the rule: a generator over a ChangeContext that writes records or throws a Refusal
 *   carriesMoney  optional: whether this data records money already taken
 *   supersedes    optional: whether this data makes an earlier unsent change pointless
 */
export const changeDefinitions = {
  ...businessChanges,
  ...staffChanges,
  ...serviceChanges,
  ...restoreChanges,
  ...checkoutChanges,
  ...appointmentChanges,
  ...blockChanges,
  ...rosterChanges,
  ...roomChanges,
  ...waitlistChanges,
  ...productChanges,
  ...notificationChanges,
  ...clientChanges,
  ...clientDeletion,
  ...clientMerging,
  ...clientPhotoChanges,
  ...clientLinkChanges,
  ...messageChanges,
  ...imageChanges,
  ...marketingChanges,
  ...presenceChanges,
};
