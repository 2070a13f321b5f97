import { encodeFrame, FrameDecoder } from "./framing.js";
import { readMessage } from "./readMessage.js";
import { displayAnswer, envelope, inputAnswer } from "./requests.js";

/** Requests and their replies over one link. When the link closes, so does the conversation. */
export class Conversation {
  isOpen = true;
  #decoder = new FrameDecoder();
  #waiting = new Map();
  #link;

  /** `to` is the reader's `{ version, poiId }`. The reader names itself in each reply. */
  constructor({ to, questionTime, onClose, onLateReply }) {
    Object.assign(this, { to, questionTime, onClose, onLateReply });
  }

  async open(transport, id) {
    this.#link = await transport.open(id, { onBytes: (bytes) => this.#receive(bytes), onClose: () => this.#end() });
  }

  get isWaiting() {
    return this.#waiting.size > 0;
  }

  battery = () => this.#link.battery();

  close = () => this.#link.close();

  /** Sends a request that has no reply. */
  tell(request, serviceId) {
    return this.#send(envelope(request, serviceId, this.to));
  }

  /** Gives the reply, or null after `patience` milliseconds of silence, a garbled message or a lost link. */
  ask(request, serviceId, { patience, onProgress, onQuestion }) {
    if (!this.isOpen) return Promise.resolve(null);
    return new Promise((resolve) => {
      this.#waiting.set(serviceId, { resolve, patience, onProgress, onQuestion });
      // The clock starts after the write, which can wait on the system's pairing dialog.
      this.tell(request, serviceId).then(() => this.#restartClock(serviceId));
    });
  }

  /** Shortens the wait for a reply. */
  hurry(serviceId, patience) {
    if (!this.#waiting.has(serviceId)) return;
    this.#waiting.get(serviceId).patience = patience;
    this.#restartClock(serviceId);
  }

  #send(message) {
    return this.#link.write(encodeFrame(message));
  }

  #restartClock(serviceId) {
    const wait = this.#waiting.get(serviceId);
    if (!wait) return;
    clearTimeout(wait.timer);
    wait.timer = setTimeout(() => this.#answer(serviceId, null), wait.patience);
  }

  #answer(serviceId, response) {
    const { timer, resolve, endQuestion } = this.#waiting.get(serviceId);
    this.#waiting.delete(serviceId);
    clearTimeout(timer);
    endQuestion?.();
    resolve(response);
  }

  #giveUp() {
    for (const serviceId of [...this.#waiting.keys()]) this.#answer(serviceId, null);
  }

  #receive(bytes) {
    for (const message of this.#decoder.push(bytes).map(readMessage)) {
      if (message.kind === "reply") this.#takeReply(message);
      else if (message.kind === "display") this.#show(message);
      else if (message.kind === "input") this.#takeInput(message);
      else if (message.kind === "garbled") this.#giveUp();
    }
    if (this.#decoder.broken) this.close();
  }

  #takeReply({ serviceId, poiId, response }) {
    if (poiId) this.to = { ...this.to, poiId };
    if (this.#waiting.has(serviceId)) this.#answer(serviceId, response);
    else if (response.PaymentResponse || response.ReversalResponse) this.onLateReply();
  }

  /** The transaction that a message from the reader is about, which that message shows to be alive. */
  #heardOf(message) {
    const isAbout = ([serviceId, { onProgress }]) => onProgress && (message.serviceId ?? serviceId) === serviceId;
    const [serviceId, wait] = [...this.#waiting].find(isAbout) ?? [];
    this.#restartClock(serviceId);
    return wait;
  }

  #show(display) {
    if (display.toAnswer.length) this.#send(displayAnswer(display, this.to));
    const wait = this.#heardOf(display);
    if (display.prompt) wait?.onProgress(display.prompt);
  }

  /** Every request is answered, or the reader would wait. Only the cashier ever says yes. */
  #takeInput(input) {
    const wait = this.#heardOf(input);
    const reply = (entered) => this.#send(inputAnswer(input, this.to, entered));
    wait?.endQuestion?.();
    if (input.command === "GetConfirmation" && wait?.onQuestion) return this.#askCashier(wait, input, reply);
    if (input.prompt) wait?.onProgress(input.prompt);
    reply(input.command === "GetAnyKey" ? {} : null);
  }

  #askCashier(wait, { prompt, patience }, reply) {
    const timer = setTimeout(() => finish(null), Math.min(patience, this.questionTime));
    function end() {
      clearTimeout(timer);
      wait.endQuestion = null;
      wait.onQuestion(null);
    }
    function finish(entered) {
      if (wait.endQuestion !== end) return;
      end();
      reply(entered);
    }
    wait.endQuestion = end;
    wait.onQuestion({
      text: prompt ?? "Do you confirm what the reader shows?",
      answer: (yes) => finish({ ConfirmedFlag: yes }),
    });
  }

  #end() {
    this.isOpen = false;
    this.#giveUp();
    this.onClose();
  }
}
