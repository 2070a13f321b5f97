import { createContext, useContext } from "react";
import { Dimensions } from "react-native";

export const WindowContext = createContext(Dimensions.get("window"));

/** `useWindowDimensions` for what is drawn by the dozen: the app subscribes once, rather than each row. */
export const useWindow = () => useContext(WindowContext);
