import { useIsOwner } from "../hooks/usePhoneState.js";
import EmptyState from "./EmptyState.js";
import Page from "./Page.js";

/** Wraps a screen that staff may reach only by its address, or by being demoted while it is open. */
export function ownerOnly(Screen) {
  return function OwnerOnlyScreen(props) {
    if (useIsOwner()) return <Screen {...props} />;
    return (
      <Page>
        <EmptyState icon="lock-closed-outline" title="This is for the owner" message="Ask them to open it for you." />
      </Page>
    );
  };
}
