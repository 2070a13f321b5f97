import { ownerOnly } from "../../components/ownerOnly.js";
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
  BusinessDetails: ownerOnly(BusinessDetailsScreen),
  OpeningHours: ownerOnly(OpeningHoursScreen),
  Tax: ownerOnly(TaxScreen),
  Team: TeamScreen,
  StaffForm: ownerOnly(StaffFormScreen),
  Services: ServiceListScreen,
  ServiceForm: ownerOnly(ServiceFormScreen),
  Passkeys: PasskeysScreen,
  DemoRequest: DemoRequestScreen,
  Feedback: SendFeedbackScreen,
};
