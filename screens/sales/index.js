import { ownerOnly } from "../../components/ownerOnly.js";
import EarningsScreen from "./EarningsScreen.js";
import RefundScreen from "./RefundScreen.js";
import SaleScreen from "./SaleScreen.js";
import SalesScreen from "./SalesScreen.js";
import TillScreen from "./TillScreen.js";

export const salesScreens = {
  Sales: SalesScreen,
  Sale: SaleScreen,
  Refund: ownerOnly(RefundScreen),
  Till: ownerOnly(TillScreen),
  Earnings: EarningsScreen,
};
