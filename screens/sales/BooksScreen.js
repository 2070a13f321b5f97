import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import ExportButton from "../../components/ExportButton.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PeriodPicker from "../../components/PeriodPicker.js";
import { describePeriod, periodAround } from "../../domain/analytics/periods.js";
import { booksStatement } from "../../domain/checkout/receipts/statements.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import Awaited from "./Awaited.js";
import PrintButton from "./PrintButton.js";
import Statement from "./Statement.js";

export default function BooksScreen({ navigation }) {
  const business = useBusiness();
  const money = useMoney();
  const today = useToday();
  const [period, setPeriod] = useState(() => ({ unit: "month", ...periodAround("month", today, business) }));
  const range = { from: period.from, to: period.to };
  // A sale that was opened from here may have been refunded, so coming back asks again.
  const { data, error, retry } = useServerQuery("/books", range, { afterSync: true, enabled: useIsFocused() });
  const sections = data && !error && booksStatement(data, business);

  return (
    <Page
      title="Books"
      action={
        sections && <PrintButton title={`Books for ${describePeriod(range, business)}`} sectionsOf={() => sections} />
      }
    >
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {sections ? (
        <>
          <Statement
            sections={sections}
            onOpen={({ figure, label }) => navigation.navigate("BookEntries", { ...range, figure, label })}
          />
          {data.practiceCents > 0 && (
            <Notice message={`${money(data.practiceCents)} of practice payments is left out. No money moved.`} />
          )}
          <ListRow
            card
            icon="gift-outline"
            title="What you owe"
            subtitle="Deposits, package sessions and gift cards, as of now"
            onPress={() => navigation.navigate("Owed")}
          />
          <ExportButton kind="books" period={period} title="Export these books" />
        </>
      ) : (
        <Awaited title="The books can't be shown" error={error} retry={retry} />
      )}
    </Page>
  );
}
