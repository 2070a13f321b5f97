import { useState } from "react";

import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Tile from "../../../components/Tile.js";
import { formatPhoneNumber, parsePhoneNumber } from "../../../domain/clients/phoneNumber.js";
import { email, parseInput } from "../../../domain/core/fields.js";
import { receiptPage } from "../../../domain/checkout/receipts/formats.js";
import { useAction } from "../../../hooks/useAction.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { useLocal } from "../../../hooks/usePhoneState.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { UNSENT_RECEIPTS } from "../../../store/checkout/createReceiptSender.js";
import { phone } from "../../../store/phone.js";
import { sendReceipt } from "../../../store/checkout/receipts.js";
import { shareAsPdf } from "../../../utils/receiptPdf";

const CHANNELS = {
  email: {
    title: "Email",
    icon: "mail-outline",
    label: "Email address",
    kind: "email",
    show: (address) => address,
    parse: (typed) => parseInput(email, typed),
  },
  sms: {
    title: "Text",
    icon: "chatbubble-outline",
    label: "Phone number",
    kind: "phone",
    show: formatPhoneNumber,
    parse: parsePhoneNumber,
  },
};

function outcomeOf({ state, error }, channel) {
  const way = CHANNELS[channel].title.toLowerCase();
  const outcomes = {
    kept: { icon: "time-outline", message: `The ${way} will be sent when the phone is back online.` },
    queued: { message: `Sending the ${way}.` },
    sent: { tone: "success", message: `The ${way} was sent.` },
    saved: { tone: "success", message: `The ${way} was saved locally, in the server's outbox.` },
  };
  return outcomes[state] ?? { tone: "danger", message: `The ${way} could not be sent. ${error}` };
}

/** How the latest receipt by one channel stands. */
function Delivery({ receipt, channel }) {
  const unsent = useLocal(UNSENT_RECEIPTS)?.findLast(
    (kept) => kept.saleId === receipt.saleId && kept.channel === channel,
  );
  const delivery = unsent
    ? { state: unsent.error ? "failed" : "kept", error: unsent.error }
    : receipt.deliveries[channel];
  return delivery ? <Notice {...outcomeOf(delivery, channel)} /> : null;
}

function AddressForm({ saleId, channel, client, onSent }) {
  const { label, kind, show, parse } = CHANNELS[channel];
  const business = useBusiness();
  const [id] = useState(phone.newId);
  const form = useForm(
    { to: client?.[kind] ? show(client[kind], business) : "" },
    {
      parsers: { to: (typed) => parse(typed, business) },
      async onSubmit({ to }) {
        await sendReceipt({ id, saleId, channel, to });
        onSent();
      },
    },
  );
  const { error = form.error, ...field } = form.field("to");
  return (
    <>
      <Field
        label={label}
        kind={kind}
        autoFocus={!client?.[kind]}
        error={error}
        onSubmitEditing={form.submit}
        {...field}
      />
      <Button title="Send" busy={form.busy} onPress={form.submit} />
    </>
  );
}

export default function SendReceipt({ receipt }) {
  const [channel, setChannel] = useState(null);
  const client = useRecord("clients", receipt.clientId);
  const [share, sharing] = useAction(() => shareAsPdf(receiptPage(receipt), receipt.title));
  const close = () => setChannel(null);
  return (
    <>
      <Row even>
        {Object.entries(CHANNELS).map(([name, { title, icon }]) => (
          <Tile key={name} icon={icon} title={title} onPress={() => setChannel(name)} />
        ))}
        <Tile icon="print-outline" title="PDF or print" disabled={sharing} onPress={share} />
      </Row>
      {Object.keys(CHANNELS).map((name) => (
        <Delivery key={name} receipt={receipt} channel={name} />
      ))}
      {channel && (
        <Sheet title={`${CHANNELS[channel].title} the receipt`} icon={CHANNELS[channel].icon} onClose={close}>
          <AddressForm saleId={receipt.saleId} channel={channel} client={client} onSent={close} />
        </Sheet>
      )}
    </>
  );
}
