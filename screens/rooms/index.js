import { onlyFor } from "../../components/onlyFor.js";
import RoomFormScreen from "./RoomFormScreen.js";
import RoomsScreen from "./RoomsScreen.js";

export const roomScreens = {
  Rooms: onlyFor("manageBusiness", RoomsScreen),
  RoomForm: onlyFor("manageBusiness", RoomFormScreen),
};
