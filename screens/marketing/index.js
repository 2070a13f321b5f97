import { onlyFor } from "../../components/onlyFor.js";
import CampaignScreen from "./CampaignScreen.js";
import MarketingScreen from "./MarketingScreen.js";
import SendLogScreen from "./SendLogScreen.js";

export const marketingScreens = {
  Marketing: onlyFor("market", MarketingScreen),
  Campaign: onlyFor("market", CampaignScreen),
  SendLog: onlyFor("market", SendLogScreen),
};
