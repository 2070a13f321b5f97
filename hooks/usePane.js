import { createContext, useContext } from "react";

import { useWindow } from "./useWindow.js";

/** `{ place, width, isDesk, isSide, isFirst }`: where a screen is drawn. `isFirst` is for the first of a side pane. */
export const PaneContext = createContext({ place: "whole" });

/** `{ host, opened }` while a desk shows a side pane: the name of the screen beside it, and the routes in it. */
export const BesideContext = createContext(null);

export const usePane = () => useContext(PaneContext);

/** The width that this screen has, which on a desk is a part of the window's. */
export function usePaneWidth() {
  const { width } = useWindow();
  return usePane().width ?? width;
}

/** The params of the screen of this name, while it is open beside the one that asks. */
export function useOpenedBeside(name) {
  const beside = useContext(BesideContext);
  const { isSide } = usePane();
  return isSide ? undefined : beside?.opened.findLast((route) => route.name === name)?.params;
}
