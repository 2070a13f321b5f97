import Notice from "../../../components/Notice.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useOnline } from "../../../hooks/usePhoneState.js";

/** What the client has paid ahead, and the way to use it or save it. */
export default function CreditNotice({ counter: { bill, awaited, set } }) {
  const money = useMoney();
  const online = useOnline();
  const { cents, spareCents } = bill.credit;
  const name = bill.credit.name.toLowerCase();
  if (bill.credit.barredByPractice) {
    return (
      <Notice icon="wallet-outline" message={`The ${name} is real money, so a practice sale leaves it unspent.`} />
    );
  }
  if (awaited || bill.pending || !(cents || spareCents)) return null;
  if (cents && !online) {
    const rest = bill.dueCents ? `Take only the other ${money(bill.dueCents)}.` : "There is nothing to take.";
    return (
      <Notice
        tone="warning"
        icon="wallet-outline"
        message={`The ${money(cents)} ${name} needs a connection. ${rest}`}
      />
    );
  }
  return cents ? (
    <Notice
      tone="success"
      icon="wallet-outline"
      message={`The ${money(cents)} ${name} comes off.`}
      action="Not now"
      onPress={() => set({ credit: "none" })}
    />
  ) : (
    <Notice
      icon="wallet-outline"
      message={`${money(spareCents)} is saved for another visit.`}
      action="Use it now"
      onPress={() => set({ credit: bill.credit.choiceToUse })}
    />
  );
}
