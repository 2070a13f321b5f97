import { View } from "react-native";

import ListRow from "../../components/ListRow.js";
import Stepper from "../../components/Stepper.js";
import SwitchRow from "../../components/SwitchRow.js";
import { planLine, refundableQty } from "../../domain/checkout/refund/refundPlan.js";
import { countOf, dotted } from "../../domain/core/words.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { LINE_KINDS } from "../checkout/cart/lineKinds.js";

function describe(line, money) {
  const qty = refundableQty(line);
  if (!qty) return line.refundedQty === line.qty ? "Already refunded" : "Used up, so nothing is left to refund";
  const { unused, kind } = line;
  return dotted(
    `${qty > 1 ? `${qty} for ` : ""}${money(planLine(line, { qty }).amountCents)}`,
    line.clientPackageId && "the session goes back",
    unused && `${kind === "package" ? countOf(unused.left, "session") : money(unused.left)} left`,
  );
}

/** One line of a sale, and the `choice` of how many come back and in what state. */
export default function RefundLine({ line, choice, onChange }) {
  const money = useMoney();
  const most = refundableQty(line);
  const row = { icon: LINE_KINDS[line.kind].icon, title: line.name, subtitle: describe(line, money) };
  const setQty = (qty) => onChange({ ...choice, qty });

  if (most === 0) return <ListRow {...row} />;
  return (
    <View>
      {most === 1 ? (
        <SwitchRow {...row} value={choice.qty > 0} onChange={(on) => setQty(Number(on))} />
      ) : (
        <ListRow {...row} trailing={<Stepper label={line.name} value={choice.qty} max={most} onChange={setQty} />} />
      )}
      {line.kind === "product" && choice.qty > 0 && (
        <SwitchRow
          icon="bandage-outline"
          tone="warning"
          title="It is damaged"
          label={`Damaged: ${line.name}`}
          subtitle="Keep it out of stock"
          value={Boolean(choice.damaged)}
          onChange={(damaged) => onChange({ ...choice, damaged })}
        />
      )}
    </View>
  );
}
