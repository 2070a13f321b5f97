import { display, failure, frameOf, question, slips, SUCCESS, unframing } from "./simulatedMessages.js";

const STAMP = "2027-01-12T15:00:00+00:00";
const LONGEST_TRANSACTION_ID = 35;
const TIP_SHARE = 0.15;

const rounded = (amount) => Number(amount.toFixed(3));

/**
 * A reader that follows docs/card-reader.md, and keeps its own `ledger` of the money it moved. It takes one
 * request at a time, and charges each, repeats included. With a `poiId` it answers only to that id, in
 * version 3.1, as a network terminal does. Push onto `script` what the next requests do:
 *
 *   decline        an ErrorCondition, with `detail` for its AdditionalResponse
 *   approve        an amount, in major units, other than the one asked
 *   tip, fee       added to it. When the till asks for a tip, the client leaves about 15%.
 *   delay          milliseconds until it decides; `hold` waits for `presentCard()` or an Abort
 *   ask            a question that the cashier must say yes to, with `input` for its InputData
 *   ignoreAbort    approves although it was told to stop
 *   silent         decides, but sends no response; `garbled` sends one that is not JSON
 */
export class SimulatedReader {
  ledger = [];
  received = [];
  script = [];
  battery = 80;
  answersLogin = true;
  answersStatus = true;
  nestsStatus = true;
  /** Gets each transaction's plan and response, just before the response is sent. */
  onDecided = null;
  #transactions = new Map();
  #links = new Set();

  constructor({ poiId, software = "Simulated reader", prompt = "Présentez la carte", delay = 0 } = {}) {
    Object.assign(this, { poiId, software, prompt, delay });
  }

  /** Gives a link's `receive(bytes)` and `detach()`. A half-received frame goes with it, and a transaction carries on. */
  attach(write) {
    const link = { loggedIn: false, send: (message) => this.#links.has(link) && write(frameOf(message)) };
    this.#links.add(link);
    return { receive: unframing((message) => this.#take(link, message)), detach: () => this.#links.delete(link) };
  }

  /** The bodies of the requests of one category that have arrived. */
  requests(category) {
    return this.received.flatMap(({ SaleToPOIRequest: request }) => request?.[`${category}Request`] ?? []);
  }

  get isWaitingForCard() {
    return [...this.#transactions.values()].some(({ response }) => !response);
  }

  presentCard() {
    for (const transaction of this.#transactions.values()) this.#decide(transaction);
  }

  logOut() {
    for (const link of this.#links) link.loggedIn = false;
  }

  #respond(header, body) {
    const MessageHeader = { ...header, MessageType: "Response", POIID: this.poiId ?? "SIM-0001" };
    return { MessageHeader, [`${header.MessageCategory}Response`]: body };
  }

  #take(link, message) {
    this.received.push(message);
    const { SaleToPOIRequest: request, SaleToPOIResponse: response } = message;
    if (response?.InputResponse) this.#takeAnswer(response);
    const reply = request && this.#handle(link, request);
    if (reply) link.send({ SaleToPOIResponse: this.#respond(request.MessageHeader, reply) });
  }

  /** Gives the reply that is due at once, if one is. */
  #handle(link, { MessageHeader: header, ...bodies }) {
    const category = header.MessageCategory;
    const body = bodies[`${category}Request`];
    if (category === "Login") return this.answersLogin && this.#logIn(link, header);
    if (category === "Abort") return this.#abort(this.#find(body.MessageReference));
    if (!link.loggedIn) return { Response: failure("LoggedOut") };
    if (category === "TransactionStatus") return this.answersStatus && this.#report(this.#find(body.MessageReference));
    return this.#begin(link, header, body);
  }

  #logIn(link, { POIID, ProtocolVersion }) {
    link.loggedIn = !this.poiId || (POIID === this.poiId && ProtocolVersion === "3.1");
    if (!link.loggedIn) return { Response: failure("NotAllowed") };
    return { Response: SUCCESS, POISystemData: { POISoftware: { ApplicationName: this.software } } };
  }

  #find({ ServiceID, MessageCategory, SaleID }) {
    const found = this.#transactions.get(`${SaleID}/${ServiceID}`);
    return found?.header.MessageCategory === MessageCategory ? found : null;
  }

  #report(transaction) {
    if (!transaction?.response) return { Response: failure(transaction ? "InProgress" : "NotFound") };
    const { MessageHeader, ...repeated } = transaction.response;
    const nested = this.nestsStatus ? { RepeatedResponseMessageBody: repeated } : repeated;
    return { Response: SUCCESS, RepeatedMessageResponse: { MessageHeader, ...nested } };
  }

  #begin(link, header, body) {
    const id = body.SaleData.SaleTransactionID.TransactionID;
    const refusal = this.isWaitingForCard ? "Busy" : id.length > LONGEST_TRANSACTION_ID && "MessageFormat";
    const plan = (!refusal && this.script.shift()) || {};
    const transaction = { id, link, header, body, plan };
    this.#transactions.set(`${header.SaleID}/${header.ServiceID}`, transaction);
    if (refusal) return this.#decide(transaction, refusal);
    link.send(display(header, this.prompt));
    if (plan.ask) link.send(question(header, plan.ask, plan.input));
    else if (!plan.hold) setTimeout(() => this.#decide(transaction), plan.delay ?? this.delay);
  }

  #takeAnswer({ MessageHeader: header, InputResponse: { InputResult: result } }) {
    const agreed = result.Response.Result === "Success" && result.Input.ConfirmedFlag !== false;
    this.#decide(this.#transactions.get(`${header.SaleID}/${header.ServiceID}`), agreed ? undefined : "Cancel");
  }

  #abort(transaction) {
    if (transaction) this.#decide(transaction, transaction.plan.ignoreAbort ? undefined : "Aborted");
  }

  #decide(transaction, condition = transaction.plan.decline) {
    if (transaction.response) return;
    const { header, body, plan } = transaction;
    const isPayment = header.MessageCategory === "Payment";
    const TransactionID = `sim-${header.ServiceID}-${this.ledger.length}`;
    const moveMoney = () =>
      isPayment ? this.#pay(transaction, TransactionID) : this.#reverse(transaction, TransactionID);
    const result = condition ? { Response: failure(condition, plan.detail) } : moveMoney();
    const POIData = { POITransactionID: { TransactionID, TimeStamp: STAMP } };
    transaction.response = this.#respond(header, { ...result, ...(isPayment && { SaleData: body.SaleData }), POIData });
    this.onDecided?.(plan, result.Response);
    const link = this.#links.has(transaction.link) ? transaction.link : [...this.#links].at(-1);
    if (!plan.silent) link?.send(plan.garbled ? '{"SaleToPOIRes' : { SaleToPOIResponse: transaction.response });
  }

  #reverse({ id, body }, ref) {
    const of = body.OriginalPOITransaction?.POITransactionID?.TransactionID;
    const original = this.ledger.find((entry) => entry.ref === of);
    if (!original) return { Response: failure("NotFound") };
    const amount = body.ReversedAmount ?? original.amount;
    const reversed = this.ledger.reduce((total, entry) => total + (entry.of === of ? entry.amount : 0), amount);
    if (rounded(Number(reversed)) > original.amount) return { Response: failure("NotAllowed") };
    this.ledger.push({ id, ref, kind: "Reversal", amount, of });
    return { Response: SUCCESS, ReversedAmount: amount, PaymentReceipt: slips("Reversal") };
  }

  #pay({ id, body, plan }, ref) {
    const { Currency, RequestedAmount } = body.PaymentTransaction?.AmountsReq ?? {};
    const kind = body.PaymentData?.PaymentType;
    if (!kind || typeof RequestedAmount !== "number") return { Response: failure("MessageFormat") };
    const asksForTip = body.SaleData.SaleToAcquirerData === "tenderOption=AskGratuity";
    const { tip = asksForTip ? Math.round(RequestedAmount * TIP_SHARE) : 0, fee = 0 } = plan;
    const amount = plan.approve ?? rounded(RequestedAmount + tip + fee);
    this.ledger.push({ id, ref, kind, amount, tip, fee });
    return {
      Response: { Result: amount < RequestedAmount ? "Partial" : "Success" },
      PaymentResult: {
        AmountsResp: { Currency, AuthorizedAmount: amount, TipAmount: tip, TotalFeesAmount: fee },
        PaymentInstrumentData: { CardData: { PaymentBrand: "mc", MaskedPan: "541333 **** 9999" } },
        PaymentAcquirerData: { ApprovalCode: "A1B2C3" },
      },
      PaymentReceipt: slips(kind),
    };
  }
}
