import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import SideStack from "../../components/SideStack.js";
import Text from "../../components/Text.js";
import { datedAt } from "../../domain/checkout/sale/history.js";
import { saleTitle } from "../../domain/checkout/sale/Scrutiny.js";
import { dotted } from "../../domain/core/words.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useOpenedBeside } from "../../hooks/usePane.js";
import { flagOf, stateOf } from "./saleWords.js";
import { whenMade } from "./whenMade.js";

export default function SaleRow({ sale, onPress }) {
  const opened = useOpenedBeside("Sale");
  const money = useMoney();
  const business = useBusiness();
  const { title, tone } = flagOf(sale) ?? stateOf(sale);
  const when = whenMade(datedAt(sale), business);
  return (
    <ListRow
      card
      current={sale.id === opened?.id}
      title={sale.clientName ?? "Walk-in"}
      subtitle={`${dotted(sale.number ? saleTitle(sale) : "Not synced yet", when)}\n${dotted(sale.practice && "Practice", sale.itemNames.join(", "))}`}
      trailing={
        <SideStack>
          <Text variant="rowTitle">{money(sale.totalCents)}</Text>
          <Pill title={title} tone={tone} />
        </SideStack>
      }
      onPress={onPress}
    />
  );
}
