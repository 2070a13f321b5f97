import { ownerOnly } from "../../components/ownerOnly.js";
import CampaignScreen from "./CampaignScreen.js";
import MarketingScreen from "./MarketingScreen.js";
import SendLogScreen from "./SendLogScreen.js";

export const marketingScreens = {
  Marketing: ownerOnly(MarketingScreen),
  Campaign: ownerOnly(CampaignScreen),
  SendLog: ownerOnly(SendLogScreen),
};
