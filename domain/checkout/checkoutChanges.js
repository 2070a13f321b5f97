import { couponChanges } from "./sale/coupons.js";
import { packageChanges } from "./sale/packages.js";
import { paymentChanges } from "./payment/recordPayment.js";
import { depositChanges } from "./payment/settleDeposit.js";
import { refundChanges } from "./refund/refundChanges.js";
import { restoreChanges } from "./refund/restoreRefund.js";
import { saleChanges } from "./sale/saveSale.js";
import { correctionChanges } from "./books/correctPayment.js";
import { tillChanges } from "./books/tillChanges.js";

export const checkoutChanges = {
  ...saleChanges,
  ...paymentChanges,
  ...depositChanges,
  ...refundChanges,
  ...restoreChanges,
  ...couponChanges,
  ...packageChanges,
  ...tillChanges,
  ...correctionChanges,
};
