import { authRoutes } from "./auth/authRoutes.js";
import { barcodeReaderRoutes } from "./http/barcodeReader.js";
import { webAppRoutes } from "./http/webApp.js";
import { imageRoutes } from "./images/imageRoutes.js";
import { pageAssets } from "./pages/pageAssets.js";
import { sampleRoutes } from "./sample/sampleRoutes.js";
import { syncRoutes } from "./sync/syncRoutes.js";

/** Each is `(app, services)`, and is registered in a scope of its own. */
export const routeGroups = [
  authRoutes,
  syncRoutes,
  imageRoutes,
  sampleRoutes,
  pageAssets,
  barcodeReaderRoutes,
  webAppRoutes,
];
