import { analyticsRoutes } from "./analytics/analyticsRoutes.js";
import { authRoutes } from "./auth/authRoutes.js";
import { invitationRoutes } from "./auth/invitationRoutes.js";
import { backupRoutes } from "./backup/backupRoutes.js";
import { bookingRoutes } from "./booking/bookingRoutes.js";
import { booksRoutes } from "./books/booksRoutes.js";
import { campaignRoutes } from "./campaigns/campaignRoutes.js";
import { clientRoutes } from "./clients/clientRoutes.js";
import { deliveryRoutes } from "./delivery/deliveryRoutes.js";
import { exportRoutes } from "./exports/exportRoutes.js";
import { webAppRoutes } from "./http/webApp.js";
import { imageRoutes } from "./images/imageRoutes.js";
import { importRoutes } from "./imports/importRoutes.js";
import { messagePages } from "./messages/messagePages.js";
import { messageSocket } from "./messages/messageSocket.js";
import { notifyRoutes } from "./notices/notifyRoutes.js";
import { bookingPages } from "./pages/booking/bookingPages.js";
import { clientPages } from "./pages/client/clientPages.js";
import { marketplacePage } from "./pages/marketplace.js";
import { pageAssets } from "./pages/pageAssets.js";
import { associationRoutes } from "./passkeys/associationFiles.js";
import { passkeyRoutes } from "./passkeys/passkeyRoutes.js";
import { receiptRoutes } from "./receipts/receiptRoutes.js";
import { salesRoutes } from "./sales/salesRoutes.js";
import { sampleRoutes } from "./sample/sampleRoutes.js";
import { supportRoutes } from "./support/supportRoutes.js";
import { syncRoutes } from "./sync/syncRoutes.js";

/** Each is `(app, services)`, and is registered in a scope of its own. */
export const routeGroups = [
  authRoutes,
  invitationRoutes,
  syncRoutes,
  analyticsRoutes,
  salesRoutes,
  booksRoutes,
  receiptRoutes,
  passkeyRoutes,
  associationRoutes,
  supportRoutes,
  bookingRoutes,
  clientRoutes,
  imageRoutes,
  messagePages,
  messageSocket,
  sampleRoutes,
  campaignRoutes,
  notifyRoutes,
  deliveryRoutes,
  backupRoutes,
  importRoutes,
  exportRoutes,
  marketplacePage,
  bookingPages,
  clientPages,
  pageAssets,
  webAppRoutes,
];
