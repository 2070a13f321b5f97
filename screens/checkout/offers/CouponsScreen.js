import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import List from "../../../components/List.js";
import ListRow from "../../../components/ListRow.js";
import Page from "../../../components/Page.js";
import Pill from "../../../components/Pill.js";
import { couponWorth, lastDayOf } from "../../../domain/checkout/cart/couponTerms.js";
import { couponFault } from "../../../domain/checkout/sale/coupons.js";
import { inSequence } from "../../../domain/core/order.js";
import { formatDate } from "../../../domain/time/format.js";
import { toIso } from "../../../domain/time/units.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useNow } from "../../../hooks/useNow.js";
import { useRecords } from "../../../hooks/useRecords.js";

function stateOf(coupon, now) {
  if (!coupon.active) return { title: "Inactive", tone: "warning" };
  return couponFault(coupon, toIso(now)) ? { title: "Expired", tone: "danger" } : { title: "Active", tone: "success" };
}

export default function CouponsScreen({ navigation }) {
  const business = useBusiness();
  const { currency, timeZone } = business;
  const now = useNow();
  const coupons = [...useRecords("coupons")].sort((a, b) => inSequence(b.createdAt, a.createdAt));
  const until = (coupon) =>
    coupon.expiresAt ? ` until ${formatDate(lastDayOf(coupon, timeZone), business, "D MMM YYYY")}` : "";

  return (
    <Page
      title="Coupons"
      scroll={false}
      footer={<Button icon="add" title="New coupon" onPress={() => navigation.navigate("CouponForm")} />}
    >
      <List
        items={coupons}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No coupons yet"
            message="Make a code that takes an amount or a percent off at checkout."
          />
        }
        renderItem={(coupon) => (
          <ListRow
            card
            icon="pricetag-outline"
            title={coupon.code}
            subtitle={couponWorth(coupon, currency) + until(coupon)}
            trailing={<Pill {...stateOf(coupon, now)} />}
            onPress={() => navigation.navigate("CouponForm", { id: coupon.id })}
          />
        )}
      />
    </Page>
  );
}
