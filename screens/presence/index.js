import { onlyFor } from "../../components/onlyFor.js";
import ClientReviewsScreen from "./ClientReviewsScreen.js";
import ListingScreen from "./ListingScreen.js";
import PresenceScreen from "./PresenceScreen.js";

export const presenceScreens = {
  Presence: onlyFor("market", PresenceScreen),
  Listing: onlyFor("market", ListingScreen),
  ClientReviews: onlyFor("market", ClientReviewsScreen),
};
