import { ownerOnly } from "../../components/ownerOnly.js";
import ClientReviewsScreen from "./ClientReviewsScreen.js";
import ListingScreen from "./ListingScreen.js";
import PresenceScreen from "./PresenceScreen.js";

export const presenceScreens = {
  Presence: ownerOnly(PresenceScreen),
  Listing: ownerOnly(ListingScreen),
  ClientReviews: ownerOnly(ClientReviewsScreen),
};
