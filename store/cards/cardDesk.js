import { createStore } from "zustand/vanilla";

import { asksForTip } from "../../domain/checkout/sale/readerExtras.js";
import { clash, Refusal } from "../../domain/core/refusal.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { cancelled, failed, neverArrived, unknown } from "../../reader/outcomes.js";
import { readerProblem } from "../../reader/problems.js";
import { isSameReader } from "../../reader/readerIds.js";
import { takeTurns } from "../../reader/takeTurns.js";
import { readerTiming } from "../../reader/timing.js";
import { connectionNeeded } from "../../utils/api.js";
import { pause } from "../../utils/pause.js";
import { CARD_ATTEMPTS, changeFor, readerForReturn, refundOf, requestFor } from "./cardAttempts.js";
import { PAIRED_READER } from "./cardReaderLink.js";

const ALREADY_SETTLED = ["payment_settled", "refund_settled"];

/**
 * Takes and refunds cards, so that none is charged twice and no charge is lost. `state` holds, by
 * sale id, `{ attempt, phase, prompt, question, cancelling, outcome }`. The phases are starting, waiting,
 * checking, unresolved and ended.
 */
export function createCardDesk({ phone, link, timing = readerTiming }) {
  const state = createStore(() => ({}));
  const inTurn = takeTurns();
  let running = null;

  // Signing out empties this list, which stops any work for the member who left.
  const attempts = () => phone.state.getState().local[CARD_ATTEMPTS] ?? [];
  const kept = (attempt) => attempts().find(({ id }) => id === attempt.id);
  const others = (attempt) => attempts().filter(({ id }) => id !== attempt.id);
  const keep = (attempt, stage) => phone.setLocal(CARD_ATTEMPTS, [...others(attempt), { ...attempt, stage }]);
  const forget = (attempt) => phone.setLocal(CARD_ATTEMPTS, others(attempt));

  const pairedId = () => phone.getLocal(PAIRED_READER)?.id;
  const viewOf = (saleId) => state.getState()[saleId];
  const dismiss = (saleId) => state.setState({ [saleId]: undefined });
  function show(attempt, fields) {
    const shown = viewOf(attempt.saleId);
    state.setState({ [attempt.saleId]: { ...(shown?.attempt.id === attempt.id && shown), attempt, ...fields } });
  }

  async function record(attempt, outcome) {
    try {
      await phone.dispatchAll([changeFor(attempt, outcome)]);
    } catch (error) {
      // Another phone has recorded what the reader showed.
      if (!ALREADY_SETTLED.includes(error.code)) throw error;
    }
  }

  // The outcome is safe in the queue before the attempt is forgotten, so a crash between them only repeats it.
  async function conclude(attempt, outcome) {
    if (!kept(attempt)) return;
    try {
      await (outcome.status === "unknown" ? keep(attempt, "unresolved") : record(attempt, outcome));
    } catch (error) {
      show(attempt, { phase: "unresolved" });
      throw error;
    }
    if (outcome.status === "unknown") return show(attempt, { phase: "unresolved" });
    show(attempt, { phase: "ended", outcome });
    await (outcome.mayYetArrive ? keep(attempt, "closed") : forget(attempt));
  }

  // A refund record holds one amount, so a reader that returned another needs a person to look.
  const trusted = (attempt, outcome) =>
    attempt.refund && outcome.status === "succeeded" && outcome.amountCents !== attempt.amountCents
      ? unknown()
      : outcome;

  async function askOnce(attempt) {
    const known = [link.state.getState().connectedId, pairedId(), attempt.readerId];
    const readerId = known.find((id) => isSameReader(id, attempt.readerId));
    const [{ value: reader }] = await Promise.allSettled([link.connect(readerId)]);
    if (!reader) return unknown();
    const request = { ...requestFor(attempt), age: phone.now() - attempt.startedAt };
    const outcome = await reader.recover(attempt.amountCents, request);
    if (outcome.status === "unknown" && viewOf(attempt.saleId)?.cancelling) await reader.cancel(request);
    return trusted(attempt, outcome);
  }

  async function keepAsking(attempt) {
    show(attempt, { phase: "checking" });
    const until = phone.now() + timing.checkFor;
    let outcome = await askOnce(attempt);
    while (outcome.status === "unknown" && phone.now() < until && kept(attempt)) {
      await pause(timing.betweenChecks);
      outcome = await askOnce(attempt);
    }
    return outcome;
  }

  /** Asks one reader about the attempts that it left unanswered. */
  async function lookAgain(readerId) {
    for (const attempt of attempts()) {
      const closed = attempt.stage === "closed";
      if (closed && phone.now() - attempt.startedAt > timing.watchFor) await forget(attempt);
      else if (isSameReader(attempt.readerId, readerId) && (closed || attempt.stage === "unresolved")) {
        const outcome = await askOnce(attempt);
        if (outcome.status === "unknown" && !link.state.getState().connectedId) return;
        if (outcome.status === "unknown" || (closed && outcome.mayYetArrive)) continue;
        await (closed && outcome.status !== "succeeded" ? forget(attempt) : conclude(attempt, outcome));
      }
    }
  }

  async function recordPending(attempt) {
    await keep(attempt, "unsent");
    try {
      await phone.dispatchOnline([changeFor(attempt, { status: "pending" })]);
    } catch (error) {
      // An unconfirmed record may still land and lock the sale, so its failure is queued behind it.
      if (error.code === "unconfirmed") await record(attempt, failed("There was no connection."));
      await forget(attempt);
      throw error.code === "unconfirmed" ? connectionNeeded() : error;
    }
  }

  async function send(attempt, card) {
    let reader;
    try {
      reader = card ? link.driverFor(attempt.readerId) : await link.connect(attempt.readerId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: "disconnected", reason: error.message };
    }
    await keep(attempt, "sent");
    if (viewOf(attempt.saleId)?.cancelling) return cancelled();

    show(attempt, { phase: "waiting" });
    const request = {
      ...requestFor(attempt),
      card,
      onProgress: (prompt) => show(attempt, { prompt }),
      onQuestion: (question) => show(attempt, { question }),
    };
    const answer = await reader[attempt.refund ? "refund" : "charge"](attempt.amountCents, request);
    const outcome = trusted(attempt, answer);
    return outcome.status === "unknown" ? keepAsking(attempt) : outcome;
  }

  /** One at a time: a second tap for the same sale joins the first. */
  function alone(saleId, work) {
    if (running?.saleId === saleId) return running.result;
    if (running) throw clash("reader_busy", "The reader is busy with another sale. Finish that one first.");
    running = { saleId, result: inTurn(work).finally(() => (running = null)) };
    return running.result;
  }

  async function begin(fields, card) {
    const { saleId, readerId } = fields;
    if (running) return alone(saleId);
    if (!phone.state.getState().online) throw connectionNeeded();
    if (!readerId) throw readerProblem("no_reader");
    const { currency } = phone.read((db) => db.business());
    const attempt = { ...fields, id: phone.newId(), currency, startedAt: phone.now() };
    const earlier = viewOf(saleId);
    if (earlier?.phase === "unresolved") throw clash("card_unresolved", "Record what the reader shows first.");

    show(attempt, { phase: "starting" });
    return alone(saleId, async () => {
      try {
        await lookAgain(readerId);
        // An earlier attempt for this sale turned out to be approved.
        if (viewOf(saleId)?.attempt.id !== attempt.id) return;
        await recordPending(attempt);
      } catch (error) {
        dismiss(saleId);
        throw error;
      }
      await conclude(attempt, await send(attempt, card));
    });
  }

  const lookAtConnected = () => inTurn(() => lookAgain(link.state.getState().connectedId)).catch(console.warn);
  link.onLateReply(lookAtConnected);
  link.state.subscribe((now, before) => now.connectedId && !before.connectedId && lookAtConnected());

  return {
    state,
    dismiss,

    /** Charges the paired reader, or a typed `card`. Resolves when it has ended or needs the cashier. */
    charge: ({ saleId, amountCents, card }) =>
      begin(
        {
          saleId,
          amountCents,
          method: card ? "card_manual" : "card_reader",
          readerId: card ? PRACTICE_READER.id : pairedId(),
          askTip: !card && phone.read(asksForTip, saleId),
        },
        card,
      ),

    /** Sends one of `openCardReturns` back to its card. */
    async refund(part) {
      const readerId = readerForReturn(part, pairedId());
      const refund = refundOf(part, readerId);
      return begin({ saleId: part.payment.saleId, amountCents: part.amountCents, readerId, refund });
    },

    /** Asks the reader to stop. The card may still be approved. */
    async cancel(saleId) {
      const { attempt, phase } = viewOf(saleId);
      show(attempt, { cancelling: true });
      if (phase === "waiting") await link.driverFor(attempt.readerId).cancel(requestFor(attempt));
    },

    /** Carries on with whatever was under way when the app last closed. */
    async resume() {
      for (const attempt of attempts()) {
        if (attempt.stage === "unresolved") show(attempt, { phase: "unresolved" });
        if (running || attempt.stage === "unresolved" || attempt.stage === "closed") continue;
        show(attempt, { phase: "checking" });
        await alone(attempt.saleId, async () =>
          conclude(attempt, attempt.stage === "sent" ? await keepAsking(attempt) : neverArrived()),
        );
      }
    },

    /** Asks the paired reader about anything that it left unanswered. */
    askAfterUnanswered: async () => attempts().length && link.reconnect().then(lookAtConnected),

    checkAgain: async (attempt) =>
      alone(attempt.saleId, async () => {
        show(attempt, { phase: "checking" });
        await conclude(attempt, await askOnce(attempt));
      }),

    /** Records what the cashier saw: `{ amountCents, last4, approvalCode }` for an approval, else null. */
    recordByHand: (attempt, approval) =>
      inTurn(async () => {
        const shown = viewOf(attempt.saleId);
        // The reader's own answer got there first.
        if (attempt.id && shown?.attempt.id === attempt.id && shown.phase === "ended") return;
        const outcome = approval
          ? { status: "succeeded", amountCents: attempt.amountCents, ...approval }
          : failed("The reader showed no approval.");
        await record(attempt, outcome);
        if (kept(attempt)) await (approval ? forget(attempt) : keep(attempt, "closed"));
        show(attempt, { phase: "ended", outcome });
      }),
  };
}
