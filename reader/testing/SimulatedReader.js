import { Buffer } from "buffer";

const POI_ID = "SIM-0001";
const STAMP = "2027-01-12T15:00:00+00:00";

// Framed here by hand, so that a mistake in the app's framing is not matched by the same mistake.
function frameOf(message) {
  const body = Buffer.from(typeof message === "string" ? message : JSON.stringify(message));
  return Buffer.concat([Buffer.from([0, body.length >> 16, (body.length >> 8) & 255, body.length & 255]), body]);
}

const failure = (ErrorCondition, AdditionalResponse) => ({ Result: "Failure", ErrorCondition, AdditionalResponse });

/**
 * A reader that follows docs/card-reader.md, and keeps its own `ledger` of the money it moved. It
 * charges every request that it gets, repeats included. Push onto `script` what the next ones do:
 *
 *   decline        an ErrorCondition, with `detail` for its AdditionalResponse
 *   approve        an amount, in major units, other than the one asked
 *   delay          milliseconds until it decides; `hold` waits for `presentCard()` or an Abort
 *   ignoreAbort    approves although it was told to stop
 *   silent         decides, but sends no response; `garbled` sends one that is not JSON
 */
export class SimulatedReader {
  ledger = [];
  received = [];
  script = [];
  battery = 80;
  loggedIn = false;
  answersLogin = true;
  answersStatus = true;
  nestsStatus = true;
  #transactions = new Map();
  #inbox = Buffer.alloc(0);
  #send = null;

  attach(send) {
    this.#send = send;
  }

  /** The link has gone: a half-received frame is dropped, and a transaction carries on. */
  detach() {
    this.#send = null;
    this.#inbox = Buffer.alloc(0);
    this.loggedIn = false;
  }

  receive(bytes) {
    this.#inbox = Buffer.concat([this.#inbox, bytes]);
    while (this.#inbox.length >= 4 && this.#inbox.length >= 4 + this.#inbox.readUInt32BE(0)) {
      const end = 4 + this.#inbox.readUInt32BE(0);
      const message = JSON.parse(this.#inbox.toString("utf8", 4, end));
      this.#inbox = this.#inbox.slice(end);
      this.received.push(message);
      if (message.SaleToPOIRequest) this.#handle(message.SaleToPOIRequest);
    }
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

  /** Loses its memory of past requests, as after a long time or a reset. */
  forgetRequests() {
    this.#transactions.clear();
  }

  #respond(header, body) {
    const MessageHeader = { ...header, MessageType: "Response", POIID: POI_ID };
    return { MessageHeader, [`${header.MessageCategory}Response`]: body };
  }

  #reply(header, body) {
    this.#send?.(frameOf({ SaleToPOIResponse: this.#respond(header, body) }));
  }

  #handle({ MessageHeader: header, ...bodies }) {
    const category = header.MessageCategory;
    const body = bodies[`${category}Request`];
    if (category === "Login") {
      this.loggedIn = this.answersLogin;
      if (this.loggedIn) this.#reply(header, { Response: { Result: "Success" } });
    } else if (category === "Abort") this.#abort(this.#find(body.MessageReference));
    else if (!this.loggedIn) this.#reply(header, { Response: failure("LoggedOut") });
    else if (category === "TransactionStatus") this.#report(header, this.#find(body.MessageReference));
    else this.#begin(header, body);
  }

  #find({ ServiceID, MessageCategory, SaleID }) {
    const found = this.#transactions.get(`${SaleID}/${ServiceID}`);
    return found?.header.MessageCategory === MessageCategory ? found : null;
  }

  #report(header, transaction) {
    if (!this.answersStatus) return;
    if (!transaction?.response)
      return this.#reply(header, { Response: failure(transaction ? "InProgress" : "NotFound") });
    const { MessageHeader, ...repeated } = transaction.response;
    const nested = this.nestsStatus ? { RepeatedResponseMessageBody: repeated } : repeated;
    this.#reply(header, { Response: { Result: "Success" }, RepeatedMessageResponse: { MessageHeader, ...nested } });
  }

  #begin(header, body) {
    const transaction = { header, body, plan: this.script.shift() ?? {} };
    this.#transactions.set(`${header.SaleID}/${header.ServiceID}`, transaction);
    const DisplayOutput = [
      {
        Device: "CashierDisplay",
        InfoQualify: "Status",
        OutputContent: { OutputFormat: "Text", OutputText: [{ Text: "Présentez la carte" }] },
      },
    ];
    const MessageHeader = { ...header, MessageClass: "Device", MessageCategory: "Display", DeviceID: "1" };
    this.#send?.(frameOf({ SaleToPOIRequest: { MessageHeader, DisplayRequest: { DisplayOutput } } }));
    if (!transaction.plan.hold) setTimeout(() => this.#decide(transaction), transaction.plan.delay ?? 0);
  }

  #abort(transaction) {
    if (transaction) this.#decide(transaction, transaction.plan.ignoreAbort ? undefined : "Aborted");
  }

  #decide(transaction, condition = transaction.plan.decline) {
    if (transaction.response) return;
    const { header, body, plan } = transaction;
    const TransactionID = `sim-${header.ServiceID}-${this.ledger.length}`;
    const result = condition
      ? { Response: failure(condition, plan.detail) }
      : this.#moveMoney(transaction, TransactionID);
    const POIData = { POITransactionID: { TransactionID, TimeStamp: STAMP } };
    const echo = header.MessageCategory === "Payment" && { SaleData: body.SaleData };
    transaction.response = this.#respond(header, { ...result, ...echo, POIData });
    if (!plan.silent)
      this.#send?.(frameOf(plan.garbled ? '{"SaleToPOIRes' : { SaleToPOIResponse: transaction.response }));
  }

  #moveMoney({ header, body, plan }, ref) {
    const id = body.SaleData.SaleTransactionID.TransactionID;
    if (header.MessageCategory === "Reversal") {
      const original = this.ledger.find(
        (entry) => entry.ref === body.OriginalPOITransaction.POITransactionID.TransactionID,
      );
      if (!original) return { Response: failure("NotFound") };
      this.ledger.push({ id, ref, kind: "Reversal", amount: original.amount });
      return { Response: { Result: "Success" } };
    }
    const { Currency, RequestedAmount } = body.PaymentTransaction.AmountsReq;
    const amount = plan.approve ?? RequestedAmount;
    this.ledger.push({ id, ref, kind: body.PaymentData.PaymentType, amount });
    return {
      Response: { Result: amount < RequestedAmount ? "Partial" : "Success" },
      PaymentResult: {
        AmountsResp: { Currency, AuthorizedAmount: amount },
        PaymentInstrumentData: { CardData: { PaymentBrand: "mc", MaskedPan: "541333 **** 9999" } },
        PaymentAcquirerData: { ApprovalCode: "A1B2C3" },
      },
    };
  }
}
