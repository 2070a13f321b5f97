import { onlyFor } from "../../components/onlyFor.js";
import AnalyticsScreen from "./AnalyticsScreen.js";

export const analyticsScreens = { Analytics: onlyFor("seeReports", AnalyticsScreen) };
