import { Buffer } from "buffer";

// Framed here by hand, so that a mistake in the app's framing is not matched by the same mistake.
export function frameOf(message) {
  const body = Buffer.from(typeof message === "string" ? message : JSON.stringify(message));
  return Buffer.concat([Buffer.from([0, body.length >> 16, (body.length >> 8) & 255, body.length & 255]), body]);
}

/** Gives `receive(bytes)`, which calls `onMessage` for each whole frame. */
export function unframing(onMessage) {
  let inbox = Buffer.alloc(0);
  return (bytes) => {
    inbox = Buffer.concat([inbox, bytes]);
    if (inbox[0]) throw new Error("That is not a frame.");
    while (inbox.length >= 4 && inbox.length >= 4 + inbox.readUInt32BE(0)) {
      const end = 4 + inbox.readUInt32BE(0);
      const message = JSON.parse(inbox.toString("utf8", 4, end));
      inbox = inbox.slice(end);
      onMessage(message);
    }
  };
}

export const SUCCESS = { Result: "Success" };

export const failure = (ErrorCondition, AdditionalResponse) => ({
  Result: "Failure",
  ErrorCondition,
  AdditionalResponse,
});

const textContent = (lines) => ({ OutputFormat: "Text", OutputText: lines.map((Text) => ({ Text })) });

const output = (text) => ({ Device: "CashierDisplay", InfoQualify: "Status", OutputContent: textContent([text]) });

const deviceRequest = (header, MessageCategory, body) => ({
  SaleToPOIRequest: {
    MessageHeader: { ...header, MessageClass: "Device", MessageCategory, DeviceID: "1" },
    [`${MessageCategory}Request`]: body,
  },
});

export const display = (header, text) => deviceRequest(header, "Display", { DisplayOutput: [output(text)] });

export const question = (header, text, input) =>
  deviceRequest(header, "Input", {
    DisplayOutput: output(text),
    InputData: { Device: "CashierInput", InfoQualify: "Input", InputCommand: "GetConfirmation", ...input },
  });

export const slips = (kind) =>
  ["Cashier", "Customer"].map((who) => ({
    DocumentQualifier: `${who}Receipt`,
    OutputContent: textContent([
      `${who} copy`,
      "key=filler",
      `name=Type&value=${kind === "Normal" ? "Purchase" : kind}&key=txtype`,
      "name=AID&value=A0000000041010&key=aid",
      "name=Auth.%20code&value=A1B2C3&key=authCode",
    ]),
  }));
