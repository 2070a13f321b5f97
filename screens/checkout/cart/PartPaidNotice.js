import { useNavigation } from "@react-navigation/native";

import Notice from "../../../components/Notice.js";
import { saleTitle } from "../../../domain/checkout/sale/Scrutiny.js";
import { partPaidSales } from "../../../domain/checkout/sale/sessions.js";
import { inSequence } from "../../../domain/core/order.js";
import { useQuery } from "../../../hooks/useRecords.js";

function* latestPartPaid(db) {
  return (yield* partPaidSales(db)).sort((a, b) => inSequence(b.createdAt, a.createdAt))[0] ?? null;
}

/** Above an empty cart, the way back to a sale that was left with part of it paid. */
export default function PartPaidNotice() {
  const navigation = useNavigation();
  const sale = useQuery(latestPartPaid);
  if (!sale) return null;
  return (
    <Notice
      icon="time-outline"
      message={`${saleTitle(sale)} is part paid.`}
      action="Resume"
      onPress={() => navigation.replaceParams({ saleId: sale.id })}
    />
  );
}
