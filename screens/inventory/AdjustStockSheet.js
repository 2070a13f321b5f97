import { toast } from "sonner-native";

import AmountRow from "../../components/AmountRow.js";
import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { stockChangeFor } from "../../domain/inventory/stock.js";
import { parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useForm } from "../../hooks/useForm.js";
import { useRecord } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";

const WAYS = [
  { value: "add", title: "Add" },
  { value: "remove", title: "Remove" },
  { value: "recount", title: "Recount" },
];
const QUESTIONS = { add: "How many arrived?", remove: "How many went?", recount: "How many are on the shelf?" };

const confirmBelowZero = (stock) =>
  confirm({
    title: "Take stock below 0?",
    message: `The count would be ${stock}.`,
    confirmLabel: "Remove anyway",
    cancelLabel: "Go back",
    danger: true,
  });

function Adjustment({ product, onDone }) {
  const form = useForm(
    { way: "add", by: "" },
    {
      parsers: { by: parseWholeNumber },
      async onSubmit(values) {
        const by = stockChangeFor(product, values.way, values.by);
        const stock = product.stock + by;
        if (by < 0 && stock < 0 && !(await confirmBelowZero(stock))) return;
        await phone.dispatch("stock.adjust", { productId: product.id, by });
        toast.success(`Stock is now ${stock}`);
        onDone();
      },
    },
  );

  return (
    <>
      <AmountRow strong label="In stock now" value={String(product.stock)} />
      <ChipChoice label="Adjustment" options={WAYS} {...form.field("way")} />
      <Field label={QUESTIONS[form.values.way]} kind="number" onSubmitEditing={form.submit} {...form.field("by")} />
      <Notice tone="danger" message={form.error} />
      <Button title="Update stock" busy={form.busy} onPress={form.submit} />
    </>
  );
}

export default function AdjustStockSheet({ productId, onClose }) {
  const product = useRecord("products", productId);
  if (!product) return null;
  return (
    <Sheet title={product.name} onClose={onClose}>
      <Adjustment product={product} onDone={onClose} />
    </Sheet>
  );
}
