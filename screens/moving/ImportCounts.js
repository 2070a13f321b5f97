import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import { countOf } from "../../domain/core/words.js";
import { colors } from "../../theme/index.js";

export default function ImportCounts({
  report: { preview, total, added, updated, unchanged, newClients, skipped, warnings },
}) {
  const lesser = [
    [preview ? "Already here, with gaps to fill" : "Already here, gaps filled", updated],
    ["Already here", unchanged],
    [preview ? "To skip" : "Skipped", skipped.length, colors.dangerText],
    ["New clients with them", newClients],
    ["Worth a look", warnings.length],
  ];
  return (
    <Card title={`${countOf(total, "row")} in the file`}>
      <AmountRow strong label={preview ? "To add" : "Added"} value={String(added)} />
      {lesser.map(
        ([label, count, color]) =>
          count > 0 && <AmountRow key={label} label={label} value={String(count)} color={color} />,
      )}
    </Card>
  );
}
