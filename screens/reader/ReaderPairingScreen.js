import { useEffect, useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import Spinner from "../../components/Spinner.js";
import SwitchRow from "../../components/SwitchRow.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useCanPractise, useCardReader } from "../../hooks/useCardReader.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { PRACTICE_SWITCHES } from "../../store/cards/cardReaderLink.js";
import { readerLink } from "../../store/cards/cards.js";
import { phone } from "../../store/phone.js";
import { openSettings } from "../../utils/openSettings";
import PairedReader from "./PairedReader.js";

const STRONG = -60;
const FAIR = -80;

const signalOf = (rssi) => (rssi >= STRONG ? "Strong signal" : rssi >= FAIR ? "Fair signal" : "Weak signal");

function PracticeSwitches() {
  const switches = useLocal(PRACTICE_SWITCHES) ?? {};
  const [set] = useAction((name, value) => phone.setLocal(PRACTICE_SWITCHES, { ...switches, [name]: value }));
  const switchFor = (name) => ({ value: Boolean(switches[name]), onChange: (value) => set(name, value) });
  return (
    <RowGroup title="Practise what can go wrong">
      <SwitchRow title="Decline cards" {...switchFor("failed")} />
      <SwitchRow title="Disconnect at payment" {...switchFor("disconnected")} />
    </RowGroup>
  );
}

function SearchState({ scanning, searched, denied }) {
  const icon = "bluetooth-outline";
  if (!readerLink.hasBluetooth) {
    const message = "A browser can't use one. Here, take cards with Manual card.";
    return <EmptyState icon={icon} title="Bluetooth readers need the phone app" message={message} />;
  }
  if (scanning)
    return (
      <EmptyState icon={icon} title="Looking for readers" message="Keep the reader close by.">
        <Spinner delay={0} />
      </EmptyState>
    );
  if (denied) {
    const message = "Allow Bluetooth for this app in Settings. Until then, take cards with Manual card.";
    return (
      <EmptyState icon={icon} tone="warning" title="Bluetooth is not allowed" message={message}>
        <Button title="Open Settings" variant="secondary" onPress={openSettings} />
      </EmptyState>
    );
  }
  if (searched) {
    const message = "Check that the reader is on, close by and not connected to another phone. Then search again.";
    return <EmptyState icon="search-outline" title="No readers found" message={message} />;
  }
  const message =
    "Switch the reader on and search. The phone may ask to allow Bluetooth, or location on older Android.";
  return <EmptyState icon={icon} title="Pair a card reader" message={message} />;
}

export default function ReaderPairingScreen({ navigation, route }) {
  const { paired, connected, connectingId, denied } = useCardReader();
  const canPractise = useCanPractise();
  const [found, setFound] = useState(null);
  const [error, setError] = useState(null);
  useEffect(() => setError(null), [connected]);

  const trying = (work) => (reader) => {
    setError(null);
    return work(reader);
  };
  const showError = (problem) => setError(problem.code === "bluetooth_denied" ? null : messageOf(problem));
  const [pair] = useAction(trying(readerLink.pair), showError);
  const [forget] = useAction(trying(readerLink.forget));
  const [search, scanning] = useAction(
    trying(async () => {
      setFound(null);
      setFound(await readerLink.scan(setFound));
    }),
    showError,
  );

  const nearby = (found ?? []).filter(({ id }) => id !== paired?.id);
  const rowFor = (reader, props) => (
    <ListRow
      key={reader.id}
      title={reader.name}
      trailing={connectingId === reader.id ? <Spinner delay={0} /> : undefined}
      onPress={() => pair(reader)}
      {...props}
    />
  );
  const canReturn = connected && Boolean(route.params?.paying);
  const footer = (error || canReturn || readerLink.hasBluetooth) && (
    <>
      <Notice tone="danger" message={error} />
      {canReturn && <Button title="Continue" onPress={navigation.goBack} />}
      {readerLink.hasBluetooth && (
        <Button
          variant={connected ? "secondary" : "primary"}
          title="Search for readers"
          icon="search"
          disabled={scanning}
          onPress={search}
        />
      )}
    </>
  );

  return (
    <Page title="Card reader" footer={footer}>
      <PairedReader title="This phone's reader" />
      {paired && !connected && <Button title="Connect" variant="secondary" onPress={() => pair(paired)} />}
      {paired?.practice && <PracticeSwitches />}
      {paired && <Button title="Forget this reader" variant="dangerPlain" onPress={forget} />}
      <RowGroup title="Nearby">
        {nearby.map((reader) => rowFor(reader, { icon: "bluetooth", subtitle: signalOf(reader.rssi) }))}
      </RowGroup>
      {!nearby.length && (!paired || scanning || denied || found?.length === 0) && (
        <SearchState scanning={scanning} searched={found !== null} denied={denied && !error} />
      )}
      {canPractise && !paired?.practice && (
        <RowGroup title="For practice">
          {rowFor(PRACTICE_READER, { icon: "school-outline", subtitle: "Try card payments without a real card" })}
        </RowGroup>
      )}
    </Page>
  );
}
