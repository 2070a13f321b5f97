import { ownerOnly } from "../../components/ownerOnly.js";
import AnalyticsScreen from "./AnalyticsScreen.js";

export const analyticsScreens = { Analytics: ownerOnly(AnalyticsScreen) };
