import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { carts } from "../../store/checkout/carts.js";
import Counter from "./Counter.js";

export default function CheckoutScreen({ route, navigation }) {
  const from = route.params ?? {};
  const address = JSON.stringify(from);
  const [shown, setShown] = useState(() => ({ address, opened: carts.find(from) }));
  const { opened } = shown;
  // A cart with a payment takes its sale's address, so that a reload finds it. That is still the same cart.
  if (shown.address !== address) {
    setShown({ address, opened: opened && opened.id === from.saleId ? opened : carts.find(from) });
  }

  function startAgain() {
    if (address === "{}") setShown({ address, opened: carts.find({}) });
    else navigation.replaceParams({});
  }

  if (opened) return <Counter key={opened.id} opened={opened} onStartAgain={startAgain} />;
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
