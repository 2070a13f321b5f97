import { useEffect, useState } from "react";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import Spinner from "../../components/Spinner.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useCanPractise, useCardReader } from "../../hooks/useCardReader.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { terminalOf } from "../../reader/network/address.js";
import { readerLink } from "../../store/cards/cards.js";
import { missingFromExpoGo } from "../../utils/expoGo.js";
import { openSettings } from "../../utils/openSettings";
import PairedReader from "./PairedReader.js";
import ReaderSwitches from "./ReaderSwitches.js";
import TerminalSheet from "./TerminalSheet.js";

const STRONG = -60;
const FAIR = -80;

const signalOf = (rssi) => (rssi >= STRONG ? "Strong signal" : rssi >= FAIR ? "Fair signal" : "Weak signal");

function SearchState({ scanning, searched, denied }) {
  const icon = "bluetooth-outline";
  if (!readerLink.hasBluetooth) {
    const why = missingFromExpoGo("link to a card reader") ?? "A browser can't reach one over Bluetooth or Wi-Fi.";
    return (
      <EmptyState
        icon="card-outline"
        title="Card readers need the phone app"
        message={`${why} Here, take cards with Manual card.`}
      />
    );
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
  const { paired, connected, connectingId, loginWorked, denied } = useCardReader();
  const terminal = terminalOf(paired?.id);
  const isReady = terminal ? loginWorked !== false : connected;
  const [addingTerminal, setAddingTerminal] = useState(false);
  const canPractise = useCanPractise();
  const [found, setFound] = useState(null);
  const [error, setError] = useState(null);
  useEffect(() => {
    if (connected) setError(null);
  }, [connected]);

  const trying = (work) => (reader) => {
    setError(null);
    return work(reader);
  };
  const showError = (problem) => setError(problem.code === "bluetooth_denied" ? null : messageOf(problem));
  const [pair] = useAction(trying(readerLink.pair), showError);
  const [testLogin] = useAction(
    trying(async () => {
      await readerLink.connect(paired.id);
      toast.success("The terminal accepted the login");
    }),
    showError,
  );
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
  const canReturn = isReady && Boolean(route.params?.paying);
  const footer = (error || canReturn || readerLink.hasBluetooth) && (
    <>
      <Notice tone="danger" message={error} />
      {canReturn && <Button title="Continue" onPress={navigation.goBack} />}
      {readerLink.hasBluetooth && (
        <Button
          variant={isReady ? "secondary" : "primary"}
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
      {terminal && <Button title="Test the login" variant="secondary" onPress={testLogin} />}
      {paired && !terminal && !connected && <Button title="Connect" variant="secondary" onPress={() => pair(paired)} />}
      {paired && <ReaderSwitches paired={paired} />}
      {paired && <Button title="Forget this reader" variant="dangerPlain" onPress={forget} />}
      <RowGroup title="Nearby">
        {nearby.map((reader) => rowFor(reader, { icon: "bluetooth", subtitle: signalOf(reader.rssi) }))}
      </RowGroup>
      {!nearby.length && (!paired || scanning || denied || found?.length === 0) && (
        <SearchState scanning={scanning} searched={found !== null} denied={denied && !error} />
      )}
      {readerLink.hasNetwork && (
        <RowGroup title="Without Bluetooth">
          <ListRow
            icon="wifi"
            title="Terminal on your Wi-Fi"
            subtitle={terminal ? "Change its address or ID" : "Pair it by its address and ID"}
            onPress={() => setAddingTerminal(true)}
          />
        </RowGroup>
      )}
      {addingTerminal && <TerminalSheet onClose={() => setAddingTerminal(false)} />}
      {canPractise && paired?.id !== PRACTICE_READER.id && (
        <RowGroup title="For practice">
          {rowFor(PRACTICE_READER, { icon: "school-outline", subtitle: "Try card payments without a real card" })}
        </RowGroup>
      )}
    </Page>
  );
}
