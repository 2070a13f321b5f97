import { onlyFor } from "../../components/onlyFor.js";
import ClientFormScreen from "./ClientFormScreen.js";
import ClientScreen from "./ClientScreen.js";
import CustomPricesScreen from "./CustomPricesScreen.js";
import DuplicateClientsScreen from "./DuplicateClientsScreen.js";
import MergeClientsScreen from "./MergeClientsScreen.js";

export const clientScreens = {
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
  CustomPrices: CustomPricesScreen,
  DuplicateClients: onlyFor("moveData", DuplicateClientsScreen),
  MergeClients: onlyFor("moveData", MergeClientsScreen),
};
