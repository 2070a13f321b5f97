import { toIso } from "../../domain/time/units.js";
import { disconnected, unknown } from "../outcomes.js";
import { readerProblem } from "../problems.js";
import { takeTurns } from "../takeTurns.js";
import { readerTiming } from "../timing.js";
import { Conversation } from "./Conversation.js";
import { readOutcome, readStatus, saysLoggedOut } from "./readOutcome.js";
import * as requests from "./requests.js";

/** The CardReader that speaks nexo Sale-to-POI over a byte `transport`. */
export function createNexoReader({ transport, newId, now = Date.now, timing = readerTiming }) {
  let current = null;
  let handlers = {};
  // Connecting twice at once drops the link on Android.
  const inTurn = takeTurns();

  const freshId = () => requests.serviceIdOf(newId());
  const ask = (talk, request) => talk.ask(request, freshId(), { patience: timing.reply });
  const logIn = (talk) => ask(talk, requests.login(toIso(now())));

  async function open(id) {
    if (current?.id === id) return;
    await current?.talk.close();
    const talk = new Conversation({
      onLateReply: () => handlers.onLateReply?.(),
      onClose() {
        if (current?.talk !== talk) return;
        current = null;
        handlers.onDisconnect?.();
      },
    });
    await talk.open(transport, id);
    const result = (await logIn(talk))?.LoginResponse?.Response?.Result;
    if (!talk.isOpen) throw readerProblem("reader_unreachable");
    if (result !== "Success") {
      await talk.close();
      throw readerProblem(result ? "login_refused" : "not_a_reader");
    }
    current = { id, talk };
  }

  async function transact(cents, request) {
    if (!current) return disconnected();
    const { talk } = current;
    const message = requests.transaction(cents, request, toIso(now()));
    const waiting = { patience: timing.payment, onProgress: (prompt) => request.onProgress?.(prompt) };
    const response = await talk.ask(message, requests.serviceIdOf(request.paymentId), waiting);
    // A request is never sent again. Logging in lets the cashier's next one through.
    if (saysLoggedOut(response, message.category)) await logIn(talk);
    return readOutcome(response, cents, request);
  }

  return {
    listen: (next) => void (handlers = next),
    isPermitted: transport.isPermitted,
    scan: ({ onFound } = {}) => transport.scan(onFound),
    connect: (id) => inTurn(() => open(id)),
    disconnect: () => inTurn(() => current?.talk.close()),
    battery: async () => (current ? current.talk.battery() : null),
    charge: transact,
    refund: transact,

    async cancel(request) {
      const talk = current?.talk;
      await talk?.tell(requests.abort(request), freshId());
      talk?.hurry(requests.serviceIdOf(request.paymentId), timing.afterCancel);
    },

    async recover(cents, request) {
      if (!current) return unknown();
      const { talk } = current;
      let response = await ask(talk, requests.status(request));
      if (saysLoggedOut(response, "TransactionStatus")) {
        await logIn(talk);
        response = await ask(talk, requests.status(request));
      }
      // A link that stays silent may be dead, or out of step after lost bytes. A new one starts clean.
      if (!response) await talk.close();
      const trustNotFound = request.age >= 0 && request.age <= timing.trustNotFound;
      return readStatus(response, cents, request, { trustNotFound });
    },
  };
}
