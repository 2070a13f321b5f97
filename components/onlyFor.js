import { useMay } from "../hooks/usePhoneState.js";
import EmptyState from "./EmptyState.js";
import Page from "./Page.js";

/** Wraps a screen that others may reach only by its address, or by being demoted while it is open. */
export function onlyFor(capability, Screen) {
  return function GuardedScreen(props) {
    if (useMay(capability)) return <Screen {...props} />;
    return (
      <Page>
        <EmptyState icon="lock-closed-outline" title="This is for the owner" message="Ask them to open it for you." />
      </Page>
    );
  };
}
