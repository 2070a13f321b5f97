import { toIso } from "../../domain/time/units.js";
import { disconnected, unknown } from "../outcomes.js";
import { readerProblem } from "../problems.js";
import { takeTurns } from "../takeTurns.js";
import { readerTiming } from "../timing.js";
import { Conversation } from "./Conversation.js";
import { readOutcome, readStatus, saysLoggedOut } from "./readOutcome.js";
import * as requests from "./requests.js";

const ANY_READER = () => ({ version: "3.0", poiId: "Unknown" });

function problemWithLogin(id, { login, isOpen }) {
  const result = login?.Response?.Result;
  if (!isOpen || result === "Success") return null;
  return result ? "login_refused" : "not_a_reader";
}

/**
 * The CardReader that speaks nexo Sale-to-POI over a byte `transport`. One that `isShared` is a network: other phones
 * use the reader too, a link can die without a word, and bytes can arrive after it has. `addressee` gives the header
 * for a reader's id, and `loginProblem` the code of what is wrong with its Login, if anything is.
 */
export function createNexoReader({
  transport,
  newId,
  now = Date.now,
  timing = readerTiming,
  addressee = ANY_READER,
  loginProblem = problemWithLogin,
}) {
  let current = null;
  let idleTimer;
  let handlers = {};
  // Connecting twice at once drops the link on Android.
  const inTurn = takeTurns();

  const freshId = () => requests.serviceIdOf(newId());
  const ask = (talk, request) => talk.ask(request, freshId(), { patience: timing.reply });
  const logIn = (talk) => ask(talk, requests.login(toIso(now())));

  /** Frees a shared reader for other phones. It also means that no payment goes down a link that died while idle. */
  function releaseWhenIdle(talk) {
    if (!transport.isShared || !talk.isOpen) return;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => (talk.isWaiting ? releaseWhenIdle(talk) : talk.close()), timing.idle);
  }

  /** Asks after a transaction while it runs, and closes a link that has gone silent. Gives the way to stop. */
  function watchLink(talk, request) {
    let timer;
    async function check() {
      const isAlive = await ask(talk, requests.status(request));
      if (!timer) return;
      if (isAlive) timer = setTimeout(check, timing.heartbeat);
      else talk.close();
    }
    if (transport.isShared) timer = setTimeout(check, timing.heartbeat);
    return () => {
      clearTimeout(timer);
      timer = null;
    };
  }

  async function open(id) {
    if (current?.id === id) return releaseWhenIdle(current.talk);
    await current?.talk.close();
    const talk = new Conversation({
      to: addressee(id),
      questionTime: timing.question,
      onLateReply: () => handlers.onLateReply?.(),
      onClose() {
        if (current?.talk !== talk) return;
        current = null;
        clearTimeout(idleTimer);
        handlers.onDisconnect?.();
      },
    });
    await talk.open(transport, id);
    const login = (await logIn(talk))?.LoginResponse;
    const problem = loginProblem(id, { login, poiId: talk.to.poiId, isOpen: talk.isOpen });
    if (problem || !talk.isOpen) {
      await talk.close();
      throw readerProblem(problem ?? "reader_unreachable");
    }
    current = { id, talk };
    releaseWhenIdle(talk);
  }

  async function transact(cents, request) {
    if (!current) return disconnected();
    const { talk } = current;
    const message = requests.transaction(cents, request, toIso(now()));
    const waiting = {
      patience: timing.payment,
      onProgress: (prompt) => request.onProgress?.(prompt),
      onQuestion: request.onQuestion,
    };
    const stopWatching = watchLink(talk, request);
    const response = await talk.ask(message, requests.serviceIdOf(request.paymentId), waiting);
    stopWatching();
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
      return readStatus(response, cents, request, { trustNotFound, mayYetArrive: transport.isShared });
    },
  };
}
