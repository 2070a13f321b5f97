import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { saleToCharge } from "../../domain/checkout/cart/priceCart.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { cardDesk } from "../../store/cards/cards.js";
import { KEPT_CARTS } from "../../store/checkout/cartStore.js";
import { phone } from "../../store/phone.js";

/** The sales whose card screen is open. An outcome for any other is announced in a toast. */
export const salesOnScreen = new Set();

/** A sale's details, and how its card attempt stands. An ending is cleared when the screen closes. */
export function useCardSale(saleId) {
  const details = useQuery(saleToCharge, saleId, useLocal(KEPT_CARTS));
  const view = useStore(cardDesk.state, (views) => views[saleId]);
  useEffect(() => {
    salesOnScreen.add(saleId);
    return () => {
      salesOnScreen.delete(saleId);
      if (cardDesk.state.getState()[saleId]?.phase === "ended") cardDesk.dismiss(saleId);
    };
  }, [saleId]);
  return { details, view };
}

/** Gives the way back to a sale's Checkout, which is not underneath after a restart. */
export function useReturnToSale(saleId) {
  const navigation = useNavigation();
  return () => {
    if (navigation.getState().routes.at(-2)?.name === "Checkout") return navigation.goBack();
    const { status } = phone.read(saleDetails, saleId).sale;
    navigation.replace(status === "open" ? "Checkout" : "Receipt", { saleId });
  };
}
