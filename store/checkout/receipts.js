import { createReceiptSender } from "./createReceiptSender.js";
import { phone } from "../phone.js";

export const sendReceipt = createReceiptSender(phone);
