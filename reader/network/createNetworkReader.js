import { createNexoReader } from "../nexo/createNexoReader.js";
import { listOf } from "../nexo/readValues.js";
import { PRACTICE_TERMINAL, terminalOf } from "./address.js";
import { createTcpTransport } from "./createTcpTransport.js";

/** A real terminal may answer to any id, and its money must never be recorded as practice. */
function isTheOne(id, { poiId, login }) {
  const wanted = terminalOf(id).poiId;
  const software = listOf(login.POISystemData?.POISoftware).map(({ ApplicationName }) => ApplicationName);
  const isPractice = software.includes(PRACTICE_TERMINAL.software);
  return poiId.toUpperCase() === wanted.toUpperCase() && isPractice === (wanted === PRACTICE_TERMINAL.poiId);
}

/** The CardReader for a terminal on the local network: nexo messages over TCP. `options` are `{ net, newId, now, timing }`. */
export const createNetworkReader = (options) =>
  createNexoReader({
    ...options,
    transport: createTcpTransport(options),
    addressee: (id) => ({ version: "3.1", poiId: terminalOf(id)?.poiId }),
    loginProblem(id, answer) {
      const { Result: result, ErrorCondition: condition } = answer.login?.Response ?? {};
      if (!result) return "terminal_silent";
      if (result !== "Success") return condition === "Busy" ? "login_refused" : "terminal_refused";
      return isTheOne(id, answer) ? null : "other_terminal";
    },
  });
