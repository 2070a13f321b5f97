import { useState } from "react";
import { toast } from "sonner-native";

import { addLine } from "../../domain/checkout/cart/edits.js";
import { priceCart } from "../../domain/checkout/cart/priceCart.js";
import { messageOf } from "../../hooks/useAction.js";
import { useAwaited } from "../../hooks/useAwaited.js";
import { useNow } from "../../hooks/useNow.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { carts } from "../../store/checkout/carts.js";
import { KEPT_CARTS } from "../../store/checkout/cartStore.js";
import { phone } from "../../store/phone.js";

/** The live `cart`, its priced `bill`, and the ways to change it. Every change is kept on the phone. */
export function useCart(opened) {
  const kept = usePhoneState((state) => state.local[KEPT_CARTS]?.find(({ id }) => id === opened.id));
  const cart = kept ?? opened;
  const bill = useQuery(priceCart, cart, useNow());

  const awaited = useAwaited(opened.id);

  const [actions] = useState(() => {
    async function edit(change, ...args) {
      try {
        await carts.edit(opened, (current) => change(current, ...args));
      } catch (error) {
        toast.error(messageOf(error));
      }
    }
    return {
      edit,
      set: (fields) => edit((current) => ({ ...current, ...fields })),
      // A gift card's refId is the id of the card that it will become.
      add: ({ refId = phone.newId(), ...chosen }) => edit(addLine, { ...chosen, id: phone.newId(), refId }),
    };
  });

  return { cart, bill, awaited, editable: !bill.frozen && !awaited, ...actions };
}
