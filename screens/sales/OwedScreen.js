import { useIsFocused } from "@react-navigation/native";

import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import GroupTitle from "../../components/GroupTitle.js";
import List from "../../components/List.js";
import Page from "../../components/Page.js";
import { owedStatement } from "../../domain/checkout/receipts/statements.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import Awaited from "./Awaited.js";
import PrintButton from "./PrintButton.js";
import { StatementRow } from "./Statement.js";

const TITLE = "What you owe";

const typeOf = ({ title }) => (title ? "title" : "holder");

export default function OwedScreen({ navigation }) {
  const business = useBusiness();
  const money = useMoney();
  const day = formatDate(useToday(), business, "D MMMM YYYY");
  const { data, error, retry } = useServerQuery("/books/owed", {}, { afterSync: true, enabled: useIsFocused() });
  if (!data || error) {
    return (
      <Page title={TITLE}>
        <Awaited title="This can't be shown" error={error} retry={retry} />
      </Page>
    );
  }

  const sections = owedStatement(data, business);
  const total = { label: "In all", note: "Paid for, and not yet used", value: money(data.totalCents), strong: true };
  const open = ({ clientId }) => (clientId ? () => navigation.navigate("Client", { id: clientId }) : undefined);
  return (
    <Page
      title={TITLE}
      scroll={false}
      action={
        <PrintButton
          title={`Owed to clients on ${day}`}
          sectionsOf={() => [...sections, { title: "", rows: [total] }]}
        />
      }
    >
      <List
        items={sections.flatMap(({ title, rows }) => [{ id: title, title }, ...rows])}
        getItemType={typeOf}
        header={
          sections.length ? (
            <>
              <StatementRow card row={total} />
              <ExportButton kind="balances" title="Export these balances" />
            </>
          ) : null
        }
        renderItem={(item) =>
          item.title ? <GroupTitle>{item.title}</GroupTitle> : <StatementRow card row={item} onPress={open(item)} />
        }
        empty={
          <EmptyState
            icon="gift-outline"
            title="Nothing is owed"
            message="Deposits, package sessions and gift cards are listed here until they are used."
          />
        }
      />
    </Page>
  );
}
