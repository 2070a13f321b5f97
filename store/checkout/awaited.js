// A card in progress has a lock of its own, and saving a sale moves no money.
const movesMoney = ({ type, data }) => type !== "sale.save" && data.status !== "pending";

/**
 * The queued change, if any, that the server was asked to decide for a sale, refund or appointment. Until
 * it answers, the money may or may not have moved, so none may be taken or given for the same thing.
 */
export const awaitedFor = (queue, id) =>
  queue.find(({ change, serverDecides, error }) => {
    if (!serverDecides || error || !movesMoney(change)) return false;
    const { saleId, refundId, appointmentId } = change.data;
    return (saleId ?? refundId ?? appointmentId ?? change.data.id) === id;
  })?.change;

/** Whether the server answered. If not, the change is still queued and `awaitedFor` finds it. A refusal is thrown. */
export const answered = (asking) =>
  asking.then(
    () => true,
    (error) => (error.code === "unconfirmed" ? false : Promise.reject(error)),
  );
