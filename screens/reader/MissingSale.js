import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";

export default function MissingSale({ title }) {
  return (
    <Page title={title}>
      <EmptyState icon="receipt-outline" title="That sale is not on this phone" message="Go back and open it again." />
    </Page>
  );
}
