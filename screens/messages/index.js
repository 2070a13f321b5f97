import NewMessageScreen from "./NewMessageScreen.js";
import ThreadScreen from "./ThreadScreen.js";

export const messageScreens = { Thread: ThreadScreen, NewMessage: NewMessageScreen };
