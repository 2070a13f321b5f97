import { onlyFor } from "../../components/onlyFor.js";
import EarningsScreen from "./EarningsScreen.js";
import RefundScreen from "./RefundScreen.js";
import SaleScreen from "./SaleScreen.js";
import SalesScreen from "./SalesScreen.js";
import TillScreen from "./TillScreen.js";

export const salesScreens = {
  Sales: SalesScreen,
  Sale: SaleScreen,
  Refund: onlyFor("refund", RefundScreen),
  Till: onlyFor("runTill", TillScreen),
  Earnings: EarningsScreen,
};
