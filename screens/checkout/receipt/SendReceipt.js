import { useState } from "react";

import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Tile from "../../../components/Tile.js";
import { receiptPage } from "../../../domain/receipts/formats.js";
import { useAction } from "../../../hooks/useAction.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";
import { shareAsPdf } from "../../../utils/receiptPdf";

const CHANNELS = {
  email: { title: "Email", icon: "mail-outline", label: "Email address", kind: "email" },
  sms: { title: "Text", icon: "chatbubble-outline", label: "Phone number", kind: "phone" },
};

const OUTCOMES = {
  queued: { message: "Sending the receipt." },
  sent: { tone: "success", message: "The receipt was sent." },
  saved: { tone: "success", message: "The receipt was saved locally, in the server's outbox." },
};

const outcomeOf = ({ state, error }) =>
  OUTCOMES[state] ?? { tone: "danger", message: `The receipt could not be sent. ${error}` };

function AddressForm({ saleId, channel, client, onSent }) {
  const { label, kind } = CHANNELS[channel];
  const [id] = useState(phone.newId);
  const form = useForm(
    { to: client?.[kind] ?? "" },
    {
      async onSubmit({ to }) {
        // The sale itself may still be in the queue.
        await phone.sync();
        await phone.api.post("/receipts", { id, saleId, channel, to });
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
      {receipt.delivery && <Notice {...outcomeOf(receipt.delivery)} />}
      {channel && (
        <Sheet title={`${CHANNELS[channel].title} the receipt`} icon={CHANNELS[channel].icon} onClose={close}>
          <AddressForm saleId={receipt.saleId} channel={channel} client={client} onSent={close} />
        </Sheet>
      )}
    </>
  );
}
