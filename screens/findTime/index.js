import FindTimeScreen from "./FindTimeScreen.js";
import WaitlistEntryScreen from "./WaitlistEntryScreen.js";
import WaitlistScreen from "./WaitlistScreen.js";

export const findTimeScreens = {
  FindTime: FindTimeScreen,
  Waitlist: WaitlistScreen,
  WaitlistEntry: WaitlistEntryScreen,
};
