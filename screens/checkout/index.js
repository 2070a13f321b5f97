import { onlyFor } from "../../components/onlyFor.js";
import CheckoutScreen from "./CheckoutScreen.js";
import CouponFormScreen from "./offers/CouponFormScreen.js";
import CouponsScreen from "./offers/CouponsScreen.js";
import PackageFormScreen from "./offers/PackageFormScreen.js";
import PackagesScreen from "./offers/PackagesScreen.js";
import ReceiptScreen from "./ReceiptScreen.js";

export const checkoutScreens = {
  Checkout: CheckoutScreen,
  Receipt: ReceiptScreen,
  Coupons: onlyFor("manageBusiness", CouponsScreen),
  CouponForm: onlyFor("manageBusiness", CouponFormScreen),
  Packages: onlyFor("manageBusiness", PackagesScreen),
  PackageForm: onlyFor("manageBusiness", PackageFormScreen),
};
