import { onlyFor } from "../../components/onlyFor.js";
import BusinessDetailsScreen from "./BusinessDetailsScreen.js";
import DemoRequestScreen from "./DemoRequestScreen.js";
import OpeningHoursScreen from "./OpeningHoursScreen.js";
import PasskeysScreen from "./PasskeysScreen.js";
import SendFeedbackScreen from "./SendFeedbackScreen.js";
import ServiceFormScreen from "./ServiceFormScreen.js";
import ServiceListScreen from "./ServiceListScreen.js";
import SettingsScreen from "./SettingsScreen.js";
import StaffFormScreen from "./StaffFormScreen.js";
import TaxScreen from "./TaxScreen.js";
import TeamScreen from "./TeamScreen.js";

export const settingsScreens = {
  Settings: SettingsScreen,
  BusinessDetails: onlyFor("manageBusiness", BusinessDetailsScreen),
  OpeningHours: onlyFor("manageBusiness", OpeningHoursScreen),
  Tax: onlyFor("manageBusiness", TaxScreen),
  Team: TeamScreen,
  StaffForm: onlyFor("manageBusiness", StaffFormScreen),
  Services: ServiceListScreen,
  ServiceForm: onlyFor("manageBusiness", ServiceFormScreen),
  Passkeys: PasskeysScreen,
  DemoRequest: DemoRequestScreen,
  Feedback: SendFeedbackScreen,
};
