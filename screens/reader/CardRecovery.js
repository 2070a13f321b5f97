import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { toast } from "sonner-native";

import { messageOf } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useForeground } from "../../hooks/useForeground.js";
import { cardDesk, readerLink } from "../../store/cards/cards.js";
import { salesOnScreen } from "./useCardSale.js";
import { describeView } from "./wording.js";

/** Reopens a card payment that the app's closing interrupted, and announces one that ends out of sight. */
export default function CardRecovery() {
  const navigation = useNavigation();
  const money = useMoney();

  useForeground(cardDesk.askAfterUnanswered);

  const open = useEffectEvent(({ saleId, refund }) =>
    navigation.navigate(refund ? "CardRefund" : "CardPayment", { saleId }),
  );

  const announce = useEffectEvent((view) => {
    const { attempt, phase, outcome } = view;
    if (salesOnScreen.has(attempt.saleId) || (phase !== "ended" && phase !== "unresolved")) return;
    const { title, detail, tone } = describeView(view, money);
    const show = tone === "success" ? toast.success : toast.warning;
    const action = outcome ? undefined : { label: "Open", onClick: () => open(attempt) };
    show(`${title}: ${money(outcome?.amountCents ?? attempt.amountCents)} by card`, { description: detail, action });
    if (outcome) cardDesk.dismiss(attempt.saleId);
  });

  useEffect(() => {
    cardDesk.resume().catch((error) => toast.error(messageOf(error)));
    const interrupted = Object.values(cardDesk.state.getState()).find(Boolean);
    if (interrupted) open(interrupted.attempt);

    const stop = cardDesk.state.subscribe((views, before) => {
      for (const [saleId, view] of Object.entries(views))
        if (view && view.phase !== before[saleId]?.phase) announce(view);
    });
    return () => {
      stop();
      cardDesk.state.setState({}, true);
      readerLink.disconnect();
    };
  }, []);

  return null;
}
