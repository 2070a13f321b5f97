import Card from "../../../components/Card.js";
import ChipChoice from "../../../components/ChipChoice.js";
import DateTimeField from "../../../components/DateTimeField";
import Field from "../../../components/Field.js";
import FormPage from "../../../components/FormPage.js";
import MoneyField from "../../../components/MoneyField.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { parseAboveZero } from "../../../domain/checkout/cart/amounts.js";
import { expiryAfter, lastDayOf } from "../../../domain/checkout/cart/couponTerms.js";
import { amountText } from "../../../domain/money/currency.js";
import { parsePercent } from "../../../domain/money/typedNumbers.js";
import { addDays } from "../../../domain/time/dates.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useToday } from "../../../hooks/useNow.js";
import { useRecordForm } from "../../../hooks/useRecordForm.js";
import { useRecord } from "../../../hooks/useRecords.js";

const BLANK = { code: "", type: "percent", value: "", expiresAt: null, active: true };
const USUAL_DAYS = 30;
const TYPES = [
  { value: "percent", title: "Percent" },
  { value: "amount", title: "Amount" },
];

const valuesOf = (coupon, { currency, timeZone }) => ({
  code: coupon.code,
  type: coupon.type,
  active: coupon.active,
  value: coupon.type === "amount" ? amountText(coupon.value, currency) : String(coupon.value),
  expiresAt: coupon.expiresAt && lastDayOf(coupon, timeZone),
});

export default function CouponFormScreen({ route }) {
  const coupon = useRecord("coupons", route.params?.id);
  const business = useBusiness();
  const today = useToday();
  const { currency, timeZone } = business;
  const parsers = {
    value: (typed) => (form.values.type === "percent" ? parsePercent(typed) : parseAboveZero(typed, currency)),
    expiresAt: (lastDay) => lastDay && expiryAfter(lastDay, timeZone),
  };
  const initial = coupon ? valuesOf(coupon, business) : BLANK;
  const form = useRecordForm("coupon.save", coupon, initial, parsers, ["type", "value"]);
  const { type, expiresAt } = form.values;

  function chooseType(chosen) {
    if (chosen === type) return;
    form.set("type", chosen);
    form.set("value", "");
  }

  return (
    <FormPage title={coupon ? "Coupon" : "New coupon"} form={form}>
      <Card>
        <Field label="Code" kind="code" hint="What the client tells you at checkout." {...form.field("code")} />
        <ChipChoice label="Kind of coupon" options={TYPES} value={type} onChange={chooseType} />
        {type === "percent" ? (
          <Field label="Percent off" kind="decimal" suffix="%" {...form.field("value")} />
        ) : (
          <MoneyField label="Amount off" currency={currency} {...form.field("value")} />
        )}
      </Card>
      <Card>
        <SwitchRow title="Active" subtitle="Accepted at checkout" {...form.field("active")} />
        <SwitchRow
          title="Expires"
          value={Boolean(expiresAt)}
          onChange={(on) => form.set("expiresAt", on ? addDays(today, USUAL_DAYS) : null)}
        />
        {expiresAt && <DateTimeField mode="date" label="Last day" {...form.field("expiresAt")} />}
      </Card>
    </FormPage>
  );
}
