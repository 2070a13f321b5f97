import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "../../../components/Button.js";
import Chip from "../../../components/Chip.js";
import Field from "../../../components/Field.js";
import FieldFrame from "../../../components/FieldFrame.js";
import Input from "../../../components/Input";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { couponWorth } from "../../../domain/checkout/cart/couponTerms.js";
import { usableCoupon } from "../../../domain/checkout/sale/coupons.js";
import { symbolOf } from "../../../domain/money/currency.js";
import { toIso } from "../../../domain/time/units.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { phone } from "../../../store/phone.js";
import { colors, fonts, layout, radii, space } from "../../../theme/index.js";

function CouponEntry({ onFound }) {
  const form = useForm(
    { code: "" },
    { onSubmit: ({ code }) => onFound(phone.read(usableCoupon, code, toIso(phone.now()))) },
  );
  return (
    <>
      <Field label="Coupon code" kind="code" autoFocus onSubmitEditing={form.submit} {...form.field("code")} />
      <Button title="Apply coupon" onPress={form.submit} />
    </>
  );
}

export default function DiscountRow({ counter: { cart, bill, set } }) {
  const { currency } = useBusiness();
  const [entering, setEntering] = useState(false);
  const { discount } = cart;
  const { coupon } = bill.sale;
  const setsPrices = useMay("setPrices");
  const types = [
    { type: "amount", title: symbolOf(currency), label: "Amount off" },
    { type: "percent", title: "%", label: "Percent off" },
  ];

  function apply({ id }) {
    setEntering(false);
    set({ couponId: id });
  }

  return (
    <>
      <FieldFrame error={bill.discountFault}>
        <Row wrap style={styles.row}>
          <Text variant="label" style={styles.label}>
            Discount
          </Text>
          <Row role="radiogroup" aria-label="Kind of discount" style={styles.row}>
            {types.map(({ type, ...chip }) => (
              <Chip
                key={type}
                selected={type === discount.type}
                onPress={() => set({ discount: { ...discount, type } })}
                {...chip}
              />
            ))}
          </Row>
          <Input
            aria-label="Discount"
            inputMode="decimal"
            selectTextOnFocus
            maxLength={14}
            maxFontSizeMultiplier={1.4}
            placeholder="0"
            placeholderTextColor={colors.secondary}
            value={discount.typed}
            onChangeText={(typed) => set({ discount: { ...discount, typed } })}
            style={[styles.input, bill.discountFault && styles.invalid]}
          />
          {!cart.couponId && <Chip title="Coupon" style={styles.coupon} onPress={() => setEntering(true)} />}
        </Row>
      </FieldFrame>
      {cart.couponId && (
        <Notice
          tone={coupon ? "success" : "warning"}
          icon="pricetag-outline"
          message={
            coupon ? `${coupon.code}: ${couponWorth(coupon, currency)}` : (bill.lapsedCoupon ?? "Unknown coupon")
          }
          action="Remove"
          onPress={() => set({ couponId: null })}
        />
      )}
      {!setsPrices && bill.discountsGiftCard && (
        <Notice tone="warning" message="Only the owner can discount a gift card. Sell the gift card on its own." />
      )}
      {entering && (
        <Sheet title="Coupon" icon="pricetag-outline" onClose={() => setEntering(false)}>
          <CouponEntry onFound={apply} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.tight },
  label: { flexGrow: 1 },
  input: {
    width: 48,
    maxWidth: 88,
    flexGrow: 2,
    minHeight: layout.touch,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    fontFamily: fonts.semibold,
    fontSize: 16,
    textAlign: "center",
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  coupon: { paddingHorizontal: space.chip },
});
