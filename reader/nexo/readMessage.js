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
  ["PIN_ENTERED", "Authorising"],
  ["ASK_SIGNATURE", "Waiting for a signature"],
]);

/** A reader's text, on one line and of a bounded length. Anything else is undefined. */
export function textOf(value, longest = 100) {
  if (typeof value !== "string") return undefined;
  const line = value.replace(/[^!-\uffff]+/g, " ").trim();
  return line.slice(0, longest) || undefined;
}

const listOf = (value) => [value].flat().filter(Boolean);
const oneOf = (known, value) => (known.includes(value) ? value : known[0]);

function promptOf({ OutputContent: content }) {
  const lines = listOf(content?.OutputText).flatMap((line) => textOf(line.Text) ?? []);
  return textOf(lines.join(" ")) ?? PROMPTS.get(content?.PredefinedContent?.ReferenceID);
}

function readDisplay({ MessageHeader: header, DisplayRequest: display }) {
  const outputs = listOf(display.DisplayOutput);
  return {
    kind: "display",
    serviceId: textOf(header?.ServiceID),
    deviceId: textOf(header?.DeviceID),
    prompt: outputs.map(promptOf).findLast(Boolean),
    // The standard's default is that an answer is wanted.
    toAnswer: outputs
      .filter(({ ResponseRequiredFlag: wanted }) => wanted !== false && wanted !== "false")
      .map((output) => ({ Device: oneOf(DEVICES, output.Device), InfoQualify: oneOf(QUALIFIERS, output.InfoQualify) })),
  };
}

/**
 * Sorts anything that a reader sends into a reply, a display, an event, or "garbled" when either
 * side could not read the other.
 */
export function readMessage(message) {
  const { SaleToPOIResponse: response, SaleToPOIRequest: request } = message ?? {};
  const serviceId = textOf(response?.MessageHeader?.ServiceID);
  if (serviceId) return { kind: "reply", serviceId, poiId: textOf(response.MessageHeader.POIID), response };
  if (request?.DisplayRequest) return readDisplay(request);
  return { kind: request && request.EventNotification?.EventToNotify !== "Reject" ? "event" : "garbled" };
}
