import { connectionNeeded } from "../../utils/api.js";

export const UNSENT_RECEIPTS = "unsentReceipts";

const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 429;

/**
 * Gives `send({ id, saleId, channel, to })`. Without a connection the request is kept on the phone,
 * and goes when there is one. If the server refuses it then, it stays with its `error`.
 */
export function createReceiptSender(phone) {
  const unsent = () => phone.state.getState().local[UNSENT_RECEIPTS] ?? [];

  async function post(request) {
    // The sale itself may still be in the queue, and until it is sent the server would refuse its receipt.
    if (!(await phone.sync())) throw connectionNeeded();
    await phone.api.post("/receipts", request);
  }

  async function sendKept() {
    for (const request of unsent().filter(({ error }) => !error)) {
      const [{ reason }] = await Promise.allSettled([post(request)]);
      if ((reason && !isRefusal(reason)) || !unsent().includes(request)) return;
      const others = unsent().filter((other) => other !== request);
      await phone.setLocal(UNSENT_RECEIPTS, reason ? [...others, { ...request, error: reason.message }] : others);
    }
  }

  const canSend = ({ online, ready }) => online && ready;
  let sending = Promise.resolve();
  phone.state.subscribe((now, before) => {
    const isNewChance = !canSend(before) || now.queue.length < before.queue.length;
    if (canSend(now) && isNewChance) sending = sending.then(sendKept).catch(console.warn);
  });

  return async function send(request) {
    const replaces = ({ saleId, channel, error }) => error && saleId === request.saleId && channel === request.channel;
    const others = () => unsent().filter((kept) => !replaces(kept));
    const keep = () => phone.setLocal(UNSENT_RECEIPTS, [...others(), request]);
    if (!phone.state.getState().online) return keep();
    try {
      await post(request);
    } catch (error) {
      if (error.code === "connection_needed") return keep();
      throw error;
    }
    return phone.setLocal(UNSENT_RECEIPTS, others());
  };
}
