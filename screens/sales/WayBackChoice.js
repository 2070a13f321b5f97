import ChipChoice from "../../components/ChipChoice.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { OTHER_WAYS_BACK } from "../../domain/checkout/refund/refundPlan.js";

/** How a refund goes back. Credit needs a client. `asPaid` also offers the way that it came, as null. */
export default function WayBackChoice({ sale, asPaid, ...field }) {
  const others = OTHER_WAYS_BACK.filter((method) => sale.clientId || method !== "credit");
  const options = [
    ...(asPaid ? [{ value: null, title: "As paid" }] : []),
    ...others.map((value) => ({ value, title: METHOD_NAMES[value] })),
  ];
  return <ChipChoice label="How it goes back" options={options} {...field} />;
}
