import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../../components/Button.js";
import Sheet from "../../../components/Sheet.js";
import { findCart, payableInAdvance } from "../../../domain/checkout/cart/findCart.js";
import { priceCart } from "../../../domain/checkout/cart/priceCart.js";
import { formatDay } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useNow } from "../../../hooks/useNow.js";
import { useLocal, useMay } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { KEPT_CARTS } from "../../../store/checkout/cartStore.js";
import { phone } from "../../../store/phone.js";

/** What Checkout would ask for now. */
function* dueAtCheckout(db, appointmentId, here, now) {
  const cart = yield* findCart(db, { appointmentId }, { ...here, newId: appointmentId });
  return cart && (yield* priceCart(db, cart, now)).dueCents;
}

function AdvanceQuestion({ appointment: { id, start }, cents, onOpen, onClose }) {
  const business = useBusiness();
  const money = useMoney();
  return (
    <Sheet
      icon="wallet-outline"
      title="Is this payment in advance?"
      message={`The visit is not until ${formatDay(start, business)}. Paid in advance, it stays booked, and you add any tip on the day.`}
      onClose={onClose}
    >
      <Button
        title={`Yes, take ${money(cents)} in advance`}
        onPress={() => onOpen({ depositFor: id, amountCents: String(cents) })}
      />
      <Button variant="secondary" title="No, check out now" onPress={() => onOpen({ appointmentId: id })} />
    </Sheet>
  );
}

/** Opens an appointment's checkout. For a later day, it first asks whether this is payment in advance. */
export default function CheckOutButton({ appointment, showsDue, ...button }) {
  const navigation = useNavigation();
  const [aheadCents, setAheadCents] = useState(0);
  const money = useMoney();
  const here = { kept: useLocal(KEPT_CARTS) ?? [], setsPrices: useMay("setPrices") };
  const dueCents = useQuery(dueAtCheckout, appointment.id, here, useNow());
  const title = showsDue ? `Check out · ${dueCents ? money(dueCents) : "nothing"} due` : "Check out";
  const close = () => setAheadCents(0);

  function open(params) {
    close();
    navigation.navigate("Checkout", params);
  }

  function press() {
    const cents = phone.read(payableInAdvance, appointment.id, phone.now());
    if (cents) setAheadCents(cents);
    else open({ appointmentId: appointment.id });
  }

  return (
    <>
      <Button title={title} onPress={press} {...button} />
      {aheadCents > 0 && <AdvanceQuestion appointment={appointment} cents={aheadCents} onOpen={open} onClose={close} />}
    </>
  );
}
