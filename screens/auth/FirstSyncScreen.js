import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import Spinner from "../../components/Spinner.js";
import { useOnline, usePhoneState } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";

export default function FirstSyncScreen() {
  const online = useOnline();
  const fetched = usePhoneState((state) => state.recordsFetched);

  return (
    <Page root>
      {online ? (
        <EmptyState
          icon="cloud-download-outline"
          title="Getting your business"
          message={fetched ? `${fetched.toLocaleString("en-US")} records so far` : null}
        >
          <Spinner size="large" />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Connection needed"
          message="This phone must fetch your business once. After that it works offline."
        >
          <Button title="Try again" onPress={phone.refresh} />
          <Button variant="plain" title="Sign out" onPress={phone.signOut} />
        </EmptyState>
      )}
    </Page>
  );
}
