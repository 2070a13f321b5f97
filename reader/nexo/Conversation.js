import { encodeFrame, FrameDecoder } from "./framing.js";
import { readMessage } from "./readMessage.js";
import { displayAnswer, envelope } from "./requests.js";

/** Requests and their replies over one link. When the link closes, so does the conversation. */
export class Conversation {
  isOpen = true;
  /** The reader names itself in its first reply. */
  poiId = "Unknown";
  #decoder = new FrameDecoder();
  #waiting = new Map();
  #link;

  constructor({ onClose, onLateReply }) {
    Object.assign(this, { onClose, onLateReply });
  }

  async open(transport, id) {
    this.#link = await transport.open(id, { onBytes: (bytes) => this.#receive(bytes), onClose: () => this.#end() });
  }

  battery = () => this.#link.battery();

  close = () => this.#link.close();

  /** Sends a request that has no reply. */
  tell(request, serviceId) {
    return this.#link.write(encodeFrame(envelope(request, { serviceId, poiId: this.poiId })));
  }

  /** Gives the reply, or null after `patience` milliseconds of silence, a garbled message or a lost link. */
  ask(request, serviceId, { patience, onProgress }) {
    if (!this.isOpen) return Promise.resolve(null);
    return new Promise((resolve) => {
      this.#waiting.set(serviceId, { resolve, patience, onProgress });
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

  #restartClock(serviceId) {
    const wait = this.#waiting.get(serviceId);
    if (!wait) return;
    clearTimeout(wait.timer);
    wait.timer = setTimeout(() => this.#answer(serviceId, null), wait.patience);
  }

  #answer(serviceId, response) {
    const { timer, resolve } = this.#waiting.get(serviceId);
    this.#waiting.delete(serviceId);
    clearTimeout(timer);
    resolve(response);
  }

  #giveUp() {
    for (const serviceId of [...this.#waiting.keys()]) this.#answer(serviceId, null);
  }

  #receive(bytes) {
    for (const message of this.#decoder.push(bytes).map(readMessage)) {
      if (message.kind === "reply") this.#takeReply(message);
      else if (message.kind === "display") this.#show(message);
      else if (message.kind === "garbled") this.#giveUp();
    }
    if (this.#decoder.broken) this.close();
  }

  #takeReply({ serviceId, poiId, response }) {
    this.poiId = poiId ?? this.poiId;
    if (this.#waiting.has(serviceId)) this.#answer(serviceId, response);
    else if (response.PaymentResponse || response.ReversalResponse) this.onLateReply();
  }

  #show(display) {
    if (display.toAnswer.length) this.#link.write(encodeFrame(displayAnswer(display, this.poiId)));
    for (const [serviceId, { onProgress }] of this.#waiting) {
      if (!onProgress || (display.serviceId ?? serviceId) !== serviceId) continue;
      this.#restartClock(serviceId);
      if (display.prompt) onProgress(display.prompt);
    }
  }

  #end() {
    this.isOpen = false;
    this.#giveUp();
    this.onClose();
  }
}
