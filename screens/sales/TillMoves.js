import { useState } from "react";

import Button from "../../components/Button.js";
import Field from "../../components/Field.js";
import FormProblem from "../../components/FormProblem.js";
import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import MoneyField from "../../components/MoneyField.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import { canReverse, moveOf, reversalOf } from "../../domain/checkout/books/till.js";
import { describeMove } from "../../domain/checkout/receipts/statements.js";
import { parseAmount } from "../../domain/money/typedNumbers.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";

const WAYS = {
  in: { title: "Pay in", icon: "add-circle-outline", example: "Change from the bank", done: "Record cash in" },
  out: { title: "Pay out", icon: "remove-circle-outline", example: "Milk, towels, tips", done: "Record cash out" },
};

function MoveForm({ way, onDone }) {
  const { currency } = useBusiness();
  const [id] = useState(phone.newId);
  const form = useForm(
    { amountCents: "", reason: "" },
    {
      parsers: { amountCents: (typed) => parseAmount(typed, currency) },
      async onSubmit(values) {
        await phone.dispatch("till.move", moveOf(way, { id, ...values }));
        onDone();
      },
    },
  );
  return (
    <>
      <MoneyField autoFocus label="Amount" currency={currency} {...form.field("amountCents")} />
      <Field label="Reason" placeholder={WAYS[way].example} {...form.field("reason")} />
      <FormProblem form={form} />
      <Button title={WAYS[way].done} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Cash that entered or left the drawer without a sale. Only today's can be added to or undone. */
export default function TillMoves({ moves, names, isToday }) {
  const business = useBusiness();
  const money = useMoney();
  const [way, setWay] = useState(null);
  const close = () => setWay(null);
  const [undo] = useAction(async (move) => {
    const reversal = reversalOf(move);
    const message = `An entry of ${money(reversal.amountCents)} cancels it. Both stay on the list.`;
    if (await confirm({ title: "Undo this entry?", message, confirmLabel: "Undo it", cancelLabel: "Keep it" })) {
      await phone.dispatch("till.move", reversal);
    }
  });

  return (
    <>
      <RowGroup title="Paid in and out">
        {moves.map((move) => (
          <ListRow
            key={move.id}
            title={move.reason}
            subtitle={describeMove(move, business, names)}
            value={money(move.amountCents)}
            mark={
              isToday &&
              canReverse(move, moves) && (
                <IconButton plain icon="arrow-undo-outline" label={`Undo ${move.reason}`} onPress={() => undo(move)} />
              )
            }
          />
        ))}
      </RowGroup>
      {isToday && (
        <Row even>
          {Object.entries(WAYS).map(([name, { title, icon }]) => (
            <Button key={name} compact variant="secondary" icon={icon} title={title} onPress={() => setWay(name)} />
          ))}
        </Row>
      )}
      {way && (
        <Sheet title={WAYS[way].title} icon={WAYS[way].icon} onClose={close}>
          <MoveForm way={way} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
