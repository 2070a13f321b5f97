import { useState } from "react";
import { toast } from "sonner-native";

import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import GroupTitle from "../../components/GroupTitle.js";
import OptionList from "../../components/OptionList.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { combineClients, displacedDetails } from "../../domain/clients/combineClients.js";
import { keeperFirst, likeness } from "../../domain/clients/duplicates.js";
import { phoneOf } from "../../domain/clients/phoneNumber.js";
import { formatDay } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { describeConsent } from "./describeConsent.js";

/** Two clients side by side, the choice of which one remains, and what would come of it. */
export default function MergeComparison({ pair, onDone }) {
  const business = useBusiness();
  const money = useMoney();
  const clients = [...pair].sort(keeperFirst);
  const [keptId, setKeptId] = useState(clients[0].id);
  const [into, from] = clients[0].id === keptId ? clients : [clients[1], clients[0]];
  const combined = combineClients(from, into, business);
  const displaced = displacedDetails(from, into, business).join(", ");

  const contactsOf = (client) => [phoneOf(client, business), client.email].filter(Boolean);
  function optionOf(client) {
    const { id, name, lastVisitAt, totalSpendCents } = client;
    const visit = lastVisitAt ? `Last visit ${formatDay(lastVisitAt, business, "D MMM YYYY")}` : "No visits yet";
    const history = totalSpendCents ? `${visit} · ${money(totalSpendCents)}` : visit;
    return {
      value: id,
      title: name,
      leading: <Avatar name={name} />,
      subtitle: [...contactsOf(client), history].join("\n"),
    };
  }

  const [merge, merging] = useAction(async () => {
    const question = { title: `Merge into ${into.name}?`, message: "This cannot be undone.", confirmLabel: "Merge" };
    if (!(await confirm({ ...question, icon: "git-merge-outline" }))) return;
    await phone.dispatchOnline([{ type: "client.merge", data: { id: from.id, intoId: into.id } }]);
    toast.success("Clients merged");
    onDone();
  });
  const [keepApart] = useAction(async () => {
    await phone.dispatch("client.keepApart", { id: into.id, otherId: from.id });
    onDone();
  });
  const footer = (
    <>
      <Button title="Merge clients" busy={merging} onPress={merge} />
      {likeness(from, into) && <Button variant="plain" title="They are different people" onPress={keepApart} />}
    </>
  );

  return (
    <Page title="Merge" footer={footer}>
      <GroupTitle>Which one remains?</GroupTitle>
      <OptionList options={clients.map(optionOf)} value={into.id} onChange={setKeptId} />
      <GroupTitle>After merging</GroupTitle>
      <Card title={combined.name}>
        <Text>{[...contactsOf(combined), describeConsent(combined, business)].join("\n")}</Text>
        <Text variant="caption">
          With the appointments, sales, messages, notes, photos, packages and credit of both.
          {displaced ? ` The notes also keep ${displaced}.` : ""}
        </Text>
      </Card>
    </Page>
  );
}
