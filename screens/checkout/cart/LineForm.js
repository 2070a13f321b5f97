import Button from "../../../components/Button.js";
import ChipChoice from "../../../components/ChipChoice.js";
import Field from "../../../components/Field.js";
import FieldFrame from "../../../components/FieldFrame.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import SelectField from "../../../components/SelectField.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { activeServices, activeStaff } from "../../../domain/business/queries.js";
import { parseAboveZero } from "../../../domain/checkout/cart/amounts.js";
import {
  changeLine,
  parseLineName,
  parseQuantity,
  removeLine,
  swapService,
} from "../../../domain/checkout/cart/edits.js";
import { codeText } from "../../../domain/checkout/sale/coupons.js";
import { CATALOGUES } from "../../../domain/checkout/sale/saleLines.js";
import { isPrepaid } from "../../../domain/checkout/sale/totals.js";
import { parseInput } from "../../../domain/core/fields.js";
import { amountText } from "../../../domain/money/currency.js";
import { parseAmount } from "../../../domain/money/typedNumbers.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../../hooks/useForm.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { TaxSwitch } from "./CustomLineForm.js";

/** One line's service, quantity, price, staff member and package session. Only the owner sets a price. */
export default function LineForm({ line, edit, onDone }) {
  const { currency } = useBusiness();
  const setsPrices = useMay("setPrices");
  const sellsForOthers = useMay("allSales");
  const staff = useQuery(activeStaff);
  const services = useQuery(activeServices);
  const isListed = line.kind in CATALOGUES;
  const isCustom = line.kind === "custom";
  const { name, taxable, qty, unitCents, staffId, code, clientPackageId } = line;

  function finish(change, fields) {
    onDone();
    edit(change, line.id, fields);
  }

  const form = useForm(
    {
      name,
      taxable,
      qty: String(qty),
      unitCents: amountText(unitCents, currency),
      code: code ?? "",
      staffId,
      clientPackageId,
    },
    {
      parsers: {
        ...(isCustom && { name: parseLineName }),
        qty: parseQuantity,
        unitCents: (typed) => (isListed ? parseAmount : parseAboveZero)(typed, currency),
        ...(!line.topUp && { code: orWhenEmpty(null, (typed) => parseInput(codeText("The code"), typed)) }),
      },
      onSubmit: (values, changed) => finish(changeLine, changed),
    },
  );

  return (
    <>
      {line.appointmentId && services.length > 1 && (
        <SelectField
          label="Service"
          placeholder={line.name}
          options={services.map(({ id, name }) => ({ value: id, title: name }))}
          value={line.refId}
          onChange={(refId) => refId !== line.refId && finish(swapService, refId)}
        />
      )}
      {isCustom && <Field label="What it is for" {...form.field("name")} />}
      <Row even>
        {!isPrepaid(line) && !line.appointmentId && <Field label="Quantity" kind="number" {...form.field("qty")} />}
        {(setsPrices || !isListed) && !clientPackageId && (
          <MoneyField label={isListed ? "Price" : "Amount"} currency={currency} {...form.field("unitCents")} />
        )}
      </Row>
      {isCustom && <TaxSwitch form={form} />}
      {line.kind === "giftcard" && !line.topUp && (
        <Field
          label="Code on the card"
          kind="code"
          hint="Leave it empty, and a code is printed on the receipt."
          {...form.field("code")}
        />
      )}
      {line.kind === "service" && sellsForOthers && staff.length > 1 && (
        <FieldFrame label="Done by">
          <ChipChoice
            label="Done by"
            options={staff.map(({ id, name }) => ({ value: id, title: name }))}
            {...form.field("staffId")}
          />
        </FieldFrame>
      )}
      {clientPackageId && (
        <SwitchRow
          title="Use a package session"
          value={Boolean(form.values.clientPackageId)}
          onChange={(on) => form.set("clientPackageId", on ? clientPackageId : null)}
        />
      )}
      <Button title="Done" onPress={form.submit} />
      <Button title="Remove from the cart" variant="dangerPlain" onPress={() => finish(removeLine)} />
    </>
  );
}
