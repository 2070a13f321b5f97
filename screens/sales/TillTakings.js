import { useNavigation } from "@react-navigation/native";

import Notice from "../../components/Notice.js";
import { takingsStatement } from "../../domain/checkout/receipts/statements.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useMay } from "../../hooks/usePhoneState.js";
import Statement from "./Statement.js";

/** A day's money by payment method, and what it was for. */
export default function TillTakings({ report, isToday }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const money = useMoney();
  const seesEntries = useMay("seeReports");
  const { date, refundDueCents, practiceCents } = report;
  const open = ({ figure, label }) => navigation.navigate("BookEntries", { from: date, to: date, figure, label });
  const due = isToday ? "is not back on its cards yet" : "was not back on its cards by the end of this day";
  return (
    <>
      <Statement sections={takingsStatement(report, business)} onOpen={seesEntries && open} />
      {refundDueCents > 0 && <Notice tone="warning" message={`${money(refundDueCents)} of refunds ${due}.`} />}
      {practiceCents > 0 && (
        <Notice message={`${money(practiceCents)} of practice payments is left out. No money moved.`} />
      )}
    </>
  );
}
