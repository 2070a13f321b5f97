import FaultBoundary from "../components/FaultBoundary.js";
import { usePhoneState } from "../hooks/usePhoneState.js";
import ScreenCover from "./ScreenCover.js";

/** The schedule opens on a part of the cache. Everything else waits the moment that the rest takes to read. */
export default function OnceLoaded({ children }) {
  return usePhoneState((state) => state.loaded) && children;
}

const FIRST_TO_OPEN = ["Home", "Schedule"];

/** A navigator's `screenLayout`. */
export const onceLoaded = ({ route, navigation, children }) => (
  <ScreenCover name={route.name} navigation={navigation}>
    <FaultBoundary navigation={navigation}>
      {FIRST_TO_OPEN.includes(route.name) ? children : <OnceLoaded>{children}</OnceLoaded>}
    </FaultBoundary>
  </ScreenCover>
);
