import CardPaymentScreen from "./CardPaymentScreen.js";
import CardRefundScreen from "./CardRefundScreen.js";
import ManualCardScreen from "./ManualCardScreen.js";
import ReaderPairingScreen from "./ReaderPairingScreen.js";

export const readerScreens = {
  ReaderPairing: ReaderPairingScreen,
  CardPayment: CardPaymentScreen,
  CardRefund: CardRefundScreen,
  ManualCard: ManualCardScreen,
};
