import { readdirSync, readFileSync } from "node:fs";

export const TABS = ["Schedule", "Clients", "Messages", "More"];

/** The screens above the bottom bar. They are read from each area's list, so that a new one cannot be missed. */
export const STACKED = readdirSync("screens", { recursive: true })
  .filter((file) => /^\w+.index\.js$/.test(file))
  .flatMap((file) => readFileSync(`screens/${file}`, "utf8").match(/\w+(?=: (\w+\("\w+", )?\w+Screen)/g) ?? []);

/** These open only on a sale that is being paid, or refunded, by card. */
export const MOVE_MONEY = ["CardPayment", "CardRefund", "ManualCard"];

/** What each screen is opened on, by its name. */
export const paramsFor = ({ appointment: { id, clientId, serviceId }, saleId, productId, staffId }) => ({
  Appointment: { id },
  EditAppointment: { id },
  Reschedule: { id },
  NewAppointment: { clientId, serviceId },
  FindTime: { clientId, serviceIds: serviceId },
  WaitlistEntry: { clientId, serviceIds: serviceId },
  Checkout: { appointmentId: id },
  Client: { id: clientId },
  ClientForm: { id: clientId },
  CustomPrices: { clientId },
  Thread: { clientId },
  Sale: { id: saleId },
  Receipt: { saleId },
  Refund: { saleId },
  ProductForm: { id: productId },
  ServiceForm: { id: serviceId },
  StaffForm: { id: staffId },
});
