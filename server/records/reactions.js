import { inviteNewStaff } from "../auth/invitations.js";
import { shareRoomHolds } from "../booking/shareRoomHolds.js";
import { scheduleCampaigns } from "../campaigns/campaignJob.js";
import { keepImageBytes } from "../images/imageStore.js";
import { watchUnusedImages } from "../images/unusedImages.js";
import { deliverMessages, shareThreads } from "../messages/messageReactions.js";
import { scheduleAutomations } from "../notices/automations.js";
import { sendClientNotices } from "../notices/clientNotices.js";
import { alertMerchant } from "../notices/merchantAlerts.js";
import { withdrawLinksOnNewContact } from "../pages/clientLink.js";

/*
 * What only the server does about a change, in order and inside its transaction. Each gets
 * `{ ctx, change, trx, run, afterCommit, services }`, looks at `ctx.writes`, and may write more
 * records or queue deliveries. None may refuse, and none may use a connection other than `trx`.
 */
export const reactions = [
  inviteNewStaff,
  withdrawLinksOnNewContact,
  keepImageBytes,
  watchUnusedImages,
  deliverMessages,
  shareThreads,
  shareRoomHolds,
  sendClientNotices,
  alertMerchant,
  scheduleAutomations,
  scheduleCampaigns,
];
