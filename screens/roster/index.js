import { onlyFor } from "../../components/onlyFor.js";
import BookingPolicyScreen from "./BookingPolicyScreen.js";
import ClosureFormScreen from "./ClosureFormScreen.js";
import RosterScreen from "./RosterScreen.js";

export const rosterScreens = {
  Roster: RosterScreen,
  ClosureForm: onlyFor("manageBusiness", ClosureFormScreen),
  BookingPolicy: onlyFor("manageBusiness", BookingPolicyScreen),
};
