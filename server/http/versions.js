import { z } from "zod";

import { parseInput } from "../../domain/core/fields.js";
import { appTooOld, OLDEST_PROTOCOL, PROTOCOL, PROTOCOL_HEADER, serverTooOld } from "../../domain/core/protocol.js";

const NOT_A_VERSION = "The Chairside-Protocol header must be a whole number.";
const version = z.coerce.number(NOT_A_VERSION).int(NOT_A_VERSION).default(1);

/** Refuses a member's request from an app that this server cannot work with. Any older app may deliver its queue. */
export async function checkProtocol({ actor, headers, routeOptions }) {
  if (!actor) return;
  const stated = parseInput(version, headers[PROTOCOL_HEADER]);
  if (stated > PROTOCOL) throw serverTooOld();
  if (stated < OLDEST_PROTOCOL && routeOptions.config.access !== "changes") throw appTooOld();
}
