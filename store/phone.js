import { randomUUID } from "expo-crypto";

import { forgetPhotos } from "../utils/forgetPhotos.js";
import { serverUrl } from "../utils/serverUrl";
import { openSocket } from "../utils/socket.js";
import { storage } from "../utils/storage";
import { vault } from "../utils/vault";
import { createPhone } from "./createPhone.js";

/** The one store of the running app. */
export const phone = createPhone({
  serverUrl,
  storage,
  vault,
  forgetPhotos,
  newId: randomUUID,
  now: () => Date.now(),
  // Sending a change, and reading the rest of the cache, wait for the screen.
  afterDrawing: (work) => setTimeout(work, 150),
  openSocket: (token, handlers) => openSocket(serverUrl, token, handlers),
});
