import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import RowGroup from "../../../components/RowGroup.js";
import Sheet from "../../../components/Sheet.js";
import Stepper from "../../../components/Stepper.js";
import Text from "../../../components/Text.js";
import { changeLine, setQuantity } from "../../../domain/checkout/cart/edits.js";
import { countOf, dotted } from "../../../domain/core/words.js";
import { formatDay } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { space } from "../../../theme/index.js";
import LineForm from "./LineForm.js";
import { LINE_KINDS } from "./lineKinds.js";
import { stockWarning } from "./stockWarning.js";

function detailsOf(line, hasStepper, money, business) {
  const details = [
    ...[line.clientName, line.staffName, line.code],
    line.bookedFor && formatDay(line.bookedFor, business),
    line.kind === "custom" && !line.taxable && "Not taxed",
    line.clientPackageId ? "package session" : line.hasCustomPrice && "custom price",
    hasStepper && `${line.stock} in stock`,
    line.qty > 1 && (hasStepper ? `${money(line.unitCents)} each` : `${line.qty} × ${money(line.unitCents)}`),
  ];
  return dotted(...details);
}

function CartLine({ line, editable, edit, onOpen }) {
  const money = useMoney();
  const business = useBusiness();
  const hasStepper = editable && line.kind === "product";
  const { offer } = line;
  return (
    <>
      <Row>
        <ListRow
          icon={LINE_KINDS[line.kind].icon}
          title={line.name}
          subtitle={detailsOf(line, hasStepper, money, business)}
          value={hasStepper ? null : money(line.valueCents)}
          trailing={null}
          style={styles.item}
          onPress={editable ? onOpen : null}
        />
        {hasStepper && (
          <View style={styles.counted}>
            <Text variant="rowTitle">{money(line.valueCents)}</Text>
            <Stepper label={line.name} value={line.qty} onChange={(qty) => edit(setQuantity, line.id, qty)} />
          </View>
        )}
      </Row>
      <Notice tone="danger" message={line.fault} style={styles.notice} />
      {editable && line.strandedDepositCents > 0 && (
        <Notice
          tone="warning"
          message={`${line.clientName} has paid a ${money(line.strandedDepositCents)} deposit. It comes off only when they are the one paying, and otherwise stays as their credit.`}
          style={styles.notice}
        />
      )}
      {editable && <Notice tone="warning" message={stockWarning(line)} style={styles.notice} />}
      {editable && offer && (
        <Notice
          icon="albums-outline"
          message={`${offer.name}: ${countOf(offer.left, "session")} left`}
          action="Use a session"
          style={styles.notice}
          onPress={() => edit(changeLine, line.id, { clientPackageId: offer.id })}
        />
      )}
    </>
  );
}

export default function CartLines({ counter: { bill, editable, edit } }) {
  const [openId, setOpenId] = useState(null);
  const open = editable && bill.lines.find(({ id }) => id === openId);
  const close = () => setOpenId(null);
  return (
    <>
      <RowGroup>
        {bill.lines.length === 0 && (
          <ListRow icon="cart-outline" title="The cart is empty" subtitle="Add an item, or scan a barcode." />
        )}
        {bill.lines.map((line) => (
          <CartLine key={line.id} line={line} editable={editable} edit={edit} onOpen={() => setOpenId(line.id)} />
        ))}
      </RowGroup>
      {open && (
        <Sheet title={open.name} onClose={close}>
          <LineForm line={open} edit={edit} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1 },
  counted: { alignItems: "flex-end", gap: 2, paddingVertical: space.chip },
  notice: { marginBottom: space.between },
});
