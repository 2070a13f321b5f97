import { fieldsOf, isOff, listOf, textOf, wordsOf } from "./readValues.js";

const DEVICES = ["CashierDisplay", "CashierInput", "CustomerDisplay", "CustomerInput"];
const QUALIFIERS = "Status CustomerAssistance Display Document Error Input POIReplication Receipt Sound Voucher".split(
  " ",
);
const PROMPTS = new Map([
  ["TENDER_CREATED", "Tap, insert or swipe"],
  ["CARD_INSERTED", "Reading the card"],
  ["CARD_PRESENTED", "Reading the card"],
  ["CARD_SWIPED", "Reading the card"],
  ["WAIT_FOR_PIN", "Waiting for the PIN"],
  ["PIN_DIGIT_ENTERED", "Waiting for the PIN"],
  ["WAIT_FOR_APP_SELECTION", "Waiting for the client's choice"],
  ["ASK_DCC", "Waiting for the client's choice"],
  ["ASK_GRATUITY", "Waiting for the tip"],
  ["GRATUITY_ENTERED", "Tap, insert or swipe"],
  ["CHECK_SIGNATURE", "Check the signature"],
  ["PIN_ENTERED", "Authorising"],
  ["ASK_SIGNATURE", "Waiting for a signature"],
]);

const oneOf = (known, value) => (known.includes(value) ? value : known[0]);

function promptOf(output) {
  const content = output?.OutputContent;
  const lines = listOf(content?.OutputText).flatMap((line) => textOf(line.Text) ?? []);
  const reference = content?.PredefinedContent?.ReferenceID;
  return wordsOf(lines.join(" "), 200) ?? PROMPTS.get(fieldsOf(reference).get("event") ?? reference);
}

const idsOf = (header) => ({ serviceId: textOf(header?.ServiceID), deviceId: textOf(header?.DeviceID) });

const targetOf = (part) => ({
  Device: oneOf(DEVICES, part?.Device),
  InfoQualify: oneOf(QUALIFIERS, part?.InfoQualify),
});

// The standard's default is that an answer is wanted.
const toAnswer = (outputs) => outputs.filter((output) => !isOff(output.ResponseRequiredFlag)).map(targetOf);

function readDisplay({ MessageHeader: header, DisplayRequest: display }) {
  const outputs = listOf(display.DisplayOutput);
  return {
    kind: "display",
    ...idsOf(header),
    prompt: outputs.map(promptOf).findLast(Boolean),
    toAnswer: toAnswer(outputs),
  };
}

function readInput({ MessageHeader, InputRequest: input }) {
  const { InputCommand: command, MaxInputTime: seconds } = input.InputData ?? {};
  return {
    ...readDisplay({ MessageHeader, DisplayRequest: input }),
    kind: "input",
    command,
    target: targetOf(input.InputData),
    patience: typeof seconds === "number" && seconds > 0 ? seconds * 1000 : Infinity,
  };
}

/**
 * Sorts anything that a reader sends into a reply, a display, a request for input, an event, or
 * "garbled" when either side could not read the other.
 */
export function readMessage(message) {
  const { SaleToPOIResponse: response, SaleToPOIRequest: request } = message ?? {};
  const serviceId = textOf(response?.MessageHeader?.ServiceID);
  if (serviceId) return { kind: "reply", serviceId, poiId: textOf(response.MessageHeader.POIID), response };
  if (request?.DisplayRequest) return readDisplay(request);
  if (request?.InputRequest) return readInput(request);
  return { kind: request && request.EventNotification?.EventToNotify !== "Reject" ? "event" : "garbled" };
}
