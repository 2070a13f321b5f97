import { useState } from "react";
import { View } from "react-native";

import { PaneContext, usePane } from "../hooks/usePane.js";

/** A view as wide as its pane. While `hidden` it keeps the size that it had, so opening a panel does not redraw it. */
export default function KeptPane({ hidden, style, children, ...props }) {
  const pane = usePane();
  const [kept, setKept] = useState(pane);
  if (!hidden && pane !== kept) setKept(pane);

  return (
    <View style={[style, { width: kept.width }]} {...props}>
      <PaneContext value={kept}>{children}</PaneContext>
    </View>
  );
}
