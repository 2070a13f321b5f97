import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useDeferredValue, useMemo } from "react";
import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import EmptyState from "../components/EmptyState.js";
import { BesideContext, PaneContext } from "../hooks/usePane.js";
import { colors, layout, unseen } from "../theme/index.js";
import { HOSTS, placesOf, TAB_NAMES, WITHOUT_RAIL } from "./panes.js";
import SideRail from "./SideRail.js";

const { rail, panel, list } = layout;

/** The `[left, right]` margins of each place. */
const MARGINS = {
  whole: () => [rail, 0],
  main: () => [rail, panel],
  panel: (width) => [width - panel, 0],
  list: (width) => [rail, width - rail - list],
  detail: () => [rail + list, 0],
};

function Pane({ place, left, width, isDesk, isFirst, hidden, children }) {
  const isSide = place === "panel" || place === "detail";
  const pane = useMemo(() => ({ place, width, isDesk, isSide, isFirst }), [place, width, isDesk, isSide, isFirst]);
  // A panel comes or goes first, and the diary then takes its new width.
  const lagging = useDeferredValue(pane);
  const lags = place === "main" || (place === "whole" && lagging.place === "main");
  return (
    <View
      aria-hidden={hidden}
      collapsable={false}
      style={[styles.pane, isSide && styles.divided, hidden && styles.hidden, { left, width }]}
    >
      <PaneContext value={lags ? lagging : pane}>{children}</PaneContext>
    </View>
  );
}

/** Every screen keeps its place in the tree at any width, so turning a tablet loses nothing that was typed. */
function PaneStack({ state: { routes, index: top }, descriptors, navigation }) {
  const { width } = useWindowDimensions();
  const isDesk = width >= layout.deskFrom;
  const tab = getFocusedRouteNameFromRoute(routes[0]) ?? TAB_NAMES[0];
  const names = [tab, ...routes.slice(1).map(({ name }) => name)];
  const places = isDesk ? placesOf(names) : names.map(() => ({ place: "whole" }));
  const { host } = places[top];
  const hostName = names[host];
  const beside = useMemo(
    () => (hostName ? { host: hostName, opened: routes.slice(host + 1) } : null),
    [hostName, host, routes],
  );
  const hasRail = (index) => isDesk && !WITHOUT_RAIL.includes(names[index]);

  return (
    <View style={styles.window}>
      {hasRail(top) && <SideRail current={names[top] === "Checkout" ? "Checkout" : tab} navigation={navigation} />}
      <BesideContext value={beside}>
        {routes.map(({ key }, index) => {
          const { place } = places[index];
          const [left, right] = hasRail(index) ? MARGINS[place](width) : [0, 0];
          return (
            <Pane
              key={key}
              place={place}
              left={left}
              width={width - left - right}
              isDesk={isDesk}
              isFirst={places[index].host === index - 1}
              hidden={index !== top && index !== host}
            >
              {descriptors[key].render()}
            </Pane>
          );
        })}
      </BesideContext>
      {places[top].place === "list" && (
        <View style={[styles.pane, styles.divided, styles.prompt]}>
          <EmptyState {...HOSTS[names[top]].prompt} />
        </View>
      )}
    </View>
  );
}

const SMALLEST_TABLET = 600;
const screen = Dimensions.get("screen");
const mayBeDesk = Platform.select({
  web: true,
  ios: Platform.isPad,
  android: Math.min(screen.width, screen.height) >= SMALLEST_TABLET,
});

/** A stack navigator's `layout`. A phone keeps the system's own stack, with its slides and back swipe. */
export const inPanes = mayBeDesk ? (props) => <PaneStack {...props} /> : undefined;

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  pane: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.page },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  hidden: unseen,
  prompt: { left: rail + list, right: 0, justifyContent: "center" },
});
