import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { carts } from "../../store/checkout/carts.js";
import Counter from "./Counter.js";

function OpenedCart({ from, navigation }) {
  const [opened, setOpened] = useState(() => carts.find(from));
  if (opened) return <Counter key={opened.id} opened={opened} onStartAgain={() => setOpened(carts.find({}))} />;
  return (
    <Page title="Checkout">
      <EmptyState
        icon="help-circle-outline"
        title="Nothing to check out"
        message="That appointment or sale is not on this phone. It may belong to a colleague."
      >
        <Button title="Start a new sale" onPress={() => navigation.replace("Checkout")} />
      </EmptyState>
    </Page>
  );
}

export default function CheckoutScreen({ route, navigation }) {
  const from = route.params ?? {};
  return <OpenedCart key={JSON.stringify(from)} from={from} navigation={navigation} />;
}
