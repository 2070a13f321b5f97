import IconButton from "../../components/IconButton.js";
import { statementPage } from "../../domain/checkout/receipts/statements.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { shareAsPdf } from "../../utils/receiptPdf";

/** Prints the statement that `sectionsOf()` gives, or saves it as a PDF. */
export default function PrintButton({ title, sectionsOf }) {
  const business = useBusiness();
  const [print] = useAction(() => shareAsPdf(statementPage(title, sectionsOf(), business), title));
  return <IconButton icon="print-outline" label="Print" onPress={print} />;
}
