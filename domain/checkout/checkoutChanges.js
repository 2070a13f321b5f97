import { couponChanges } from "./coupons.js";
import { packageChanges } from "./packages.js";
import { paymentChanges } from "./recordPayment.js";
import { refundChanges } from "./refundChanges.js";
import { restoreChanges } from "./restoreRefund.js";
import { saleChanges } from "./saveSale.js";
import { tillChanges } from "./till.js";

export const checkoutChanges = {
  ...saleChanges,
  ...paymentChanges,
  ...refundChanges,
  ...restoreChanges,
  ...couponChanges,
  ...packageChanges,
  ...tillChanges,
};
