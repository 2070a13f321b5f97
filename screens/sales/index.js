import { onlyFor } from "../../components/onlyFor.js";
import BookEntriesScreen from "./BookEntriesScreen.js";
import BooksScreen from "./BooksScreen.js";
import EarningsLinesScreen from "./EarningsLinesScreen.js";
import EarningsScreen from "./EarningsScreen.js";
import OwedScreen from "./OwedScreen.js";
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
  EarningsLines: EarningsLinesScreen,
  Books: onlyFor("seeReports", BooksScreen),
  BookEntries: onlyFor("seeReports", BookEntriesScreen),
  Owed: onlyFor("seeReports", OwedScreen),
};
