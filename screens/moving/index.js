import { onlyFor } from "../../components/onlyFor.js";
import ExportScreen from "./ExportScreen.js";
import ImportReportScreen from "./ImportReportScreen.js";
import ImportScreen from "./ImportScreen.js";

export const movingScreens = {
  Import: onlyFor("moveData", ImportScreen),
  ImportReport: onlyFor("moveData", ImportReportScreen),
  Export: onlyFor("moveData", ExportScreen),
};
