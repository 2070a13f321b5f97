import { followWaitlist } from "../../domain/schedule/waitlistMatches.js";
import { inviteNewStaff } from "../auth/invitations.js";
import { endSessionsOfLeavers } from "../auth/membership.js";
import { shareRoomHolds } from "../booking/shareRoomHolds.js";
import { shareVisitTimes } from "../booking/shareVisitTimes.js";
import { scheduleCampaigns } from "../campaigns/campaignJob.js";
import { keepUnsubscribes, renewLinks, restoreBookedClients } from "../clients/clientReactions.js";
import { forgetDeliveries } from "../clients/forgetDeliveries.js";
import { keepImageBytes } from "../images/imageStore.js";
import { watchUnusedImages } from "../images/unusedImages.js";
import { forgetImported } from "../imports/importLog.js";
import { deliverMessages, shareThreads } from "../messages/messageReactions.js";
import { scheduleAutomations } from "../notices/automations.js";
import { sendClientNotices } from "../notices/clientNotices.js";
import { alertMerchant } from "../notices/merchantAlerts.js";
import { scheduleMerchantEmails } from "../notices/merchantEmails.js";
import { watchRequests } from "../notices/unansweredRequests.js";

/*
 * What only the server does about a change, in order and inside its transaction. Each gets
 * `{ ctx, change, trx, run, afterCommit, services }`, looks at `ctx.writes`, and may write more
 * records or queue deliveries. None may refuse, and none may use a connection other than `trx`.
 */
export const reactions = [
  inviteNewStaff,
  endSessionsOfLeavers,
  keepUnsubscribes,
  renewLinks,
  restoreBookedClients,
  keepImageBytes,
  watchUnusedImages,
  deliverMessages,
  shareThreads,
  shareRoomHolds,
  shareVisitTimes,
  ({ ctx, run }) => run(followWaitlist(ctx)),
  sendClientNotices,
  alertMerchant,
  watchRequests,
  scheduleMerchantEmails,
  scheduleAutomations,
  scheduleCampaigns,
  forgetDeliveries,
  forgetImported,
];
