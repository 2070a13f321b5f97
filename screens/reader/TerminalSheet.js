import Button from "../../components/Button.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { useReaderState } from "../../hooks/useCardReader.js";
import { useForm } from "../../hooks/useForm.js";
import { parseAddress, parseTerminalId, terminalAt, terminalOf, USUAL_PORT } from "../../reader/network/address.js";
import { readerLink } from "../../store/cards/cards.js";

function TerminalForm({ onPaired }) {
  const { paired } = useReaderState();
  const form = useForm(terminalOf(paired?.id) ?? { address: "", poiId: "" }, {
    parsers: { address: parseAddress, poiId: parseTerminalId },
    async onSubmit({ address, poiId }) {
      await readerLink.pair(terminalAt(address, poiId));
      onPaired();
    },
  });
  return (
    <>
      <Field
        label="IP address"
        placeholder="192.168.1.40"
        hint={`For a port other than ${USUAL_PORT}, add it after a colon.`}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...form.field("address")}
      />
      <Field
        label="Terminal ID"
        hint="It may be called POI ID."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field("poiId")}
      />
      <Notice tone="danger" message={form.error} />
      <Button title="Log in and pair" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Pairs a terminal on the salon's network, once it has accepted a login. */
export default function TerminalSheet({ onClose }) {
  return (
    <Sheet title="Terminal on your Wi-Fi" message="Copy these from the terminal's settings screen." onClose={onClose}>
      <TerminalForm onPaired={onClose} />
    </Sheet>
  );
}
