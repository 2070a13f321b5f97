import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Spinner from "../../components/Spinner.js";

/** Stands in for what `useServerQuery` has not fetched yet. */
export default function Awaited({ title, error, retry }) {
  if (!error) return <Spinner size="large" />;
  return (
    <EmptyState icon="receipt-outline" tone="warning" title={title} message={error}>
      <Button compact variant="secondary" title="Try again" onPress={retry} />
    </EmptyState>
  );
}
