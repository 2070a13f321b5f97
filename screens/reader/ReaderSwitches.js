import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useLocal, useMay } from "../../hooks/usePhoneState.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { PRACTICE_SWITCHES } from "../../store/cards/cardReaderLink.js";
import { phone } from "../../store/phone.js";

function TipSwitch() {
  const { tipOnReader = false } = useBusiness();
  const [save] = useAction((value) => phone.dispatch("business.save", { tipOnReader: value }));
  return (
    <RowGroup title="On every phone">
      <SwitchRow
        title="Ask for the tip on the reader"
        subtitle="Unless one was added at checkout"
        value={tipOnReader}
        onChange={save}
      />
    </RowGroup>
  );
}

function PracticeSwitches() {
  const switches = useLocal(PRACTICE_SWITCHES) ?? {};
  const [set] = useAction((name, value) => phone.setLocal(PRACTICE_SWITCHES, { ...switches, [name]: value }));
  const switchFor = (name) => ({ value: Boolean(switches[name]), onChange: (value) => set(name, value) });
  return (
    <RowGroup title="Practise what can go wrong">
      <SwitchRow title="Decline cards" {...switchFor("failed")} />
      <SwitchRow title="Disconnect at payment" {...switchFor("disconnected")} />
      <SwitchRow title="Lose the link after the card" {...switchFor("dropped")} />
    </RowGroup>
  );
}

export default function ReaderSwitches({ paired }) {
  const setsTipping = useMay("manageBusiness");
  return (
    <>
      {setsTipping && <TipSwitch />}
      {paired.id === PRACTICE_READER.id && <PracticeSwitches />}
    </>
  );
}
