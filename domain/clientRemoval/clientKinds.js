import { kinds } from "../core/kinds.js";

/** The kinds whose records name a client. */
export const CLIENT_KINDS = Object.keys(kinds).filter((kind) => kinds[kind].keys?.clientId);
