import { useWindowDimensions } from "react-native";

import { layout } from "../theme/index.js";

export const useIsWide = () => useWindowDimensions().width >= layout.wideFrom;
