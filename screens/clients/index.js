import ClientFormScreen from "./ClientFormScreen.js";
import ClientScreen from "./ClientScreen.js";
import CustomPricesScreen from "./CustomPricesScreen.js";

export const clientScreens = { Client: ClientScreen, ClientForm: ClientFormScreen, CustomPrices: CustomPricesScreen };
