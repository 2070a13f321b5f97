import { layout } from "../theme/index.js";
import { usePaneWidth } from "./usePane.js";

export const useIsWide = () => usePaneWidth() >= layout.wideFrom;
