import { createCartStore } from "./cartStore.js";
import { phone } from "../phone.js";

/** The running app's carts. */
export const carts = createCartStore(phone);
