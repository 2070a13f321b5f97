import { phone } from "../../store/phone.js";

const byId = (screen) => (id) => [screen, { id }];

function threadOf(threadId) {
  const thread = phone.read((db) => db.get("messageThreads", threadId));
  return thread ? ["Thread", { clientId: thread.clientId }] : ["Home", { screen: "Messages" }];
}

/** By kind: how a notification is shown, its name among the choices, and the route that its `refId` opens. */
export const notificationLooks = {
  new_booking: { title: "New booking", choice: "New bookings", icon: "calendar-outline", route: byId("Appointment") },
  cancel: {
    title: "Cancelled",
    choice: "Cancellations",
    icon: "close-circle-outline",
    tone: "danger",
    route: byId("Appointment"),
  },
  arrived: { title: "Arrived", choice: "Arrivals", icon: "enter-outline", route: byId("Appointment") },
  to_move: { title: "To be moved", icon: "swap-horizontal-outline", tone: "warning", route: () => ["ToMove"] },
  message: { title: "Message", choice: "Messages", icon: "chatbubble-outline", route: threadOf },
  low_stock: {
    title: "Low stock",
    choice: "Low stock",
    icon: "cube-outline",
    tone: "warning",
    route: byId("ProductForm"),
  },
  review: { title: "Review", choice: "Reviews", icon: "star-outline", route: () => ["ClientReviews"] },
  sends_held: { title: "Messages held", icon: "pause-circle-outline", tone: "warning", route: () => ["SendLog"] },
  money_held: { title: "Money not saved", icon: "cash-outline", tone: "danger", route: () => ["Till"] },
  client_move: { title: "Moved by the client", icon: "swap-horizontal-outline", route: byId("Appointment") },
  request_waiting: {
    title: "Request still waiting",
    icon: "time-outline",
    tone: "warning",
    route: byId("Appointment"),
  },
  request_lapsed: { title: "Request lapsed", icon: "close-circle-outline", tone: "danger", route: byId("Appointment") },
  waitlist_join: { title: "Joined the waitlist", icon: "hourglass-outline", route: byId("Waitlist") },
  waitlist_match: { title: "A time has freed up", icon: "hourglass-outline", tone: "success", route: byId("Waitlist") },
  invitation_declined: { title: "Invitation declined", icon: "mail-outline", tone: "warning", route: () => ["Team"] },
  review_sale: { title: "Sale to review", icon: "receipt-outline", tone: "warning", route: byId("Sale") },
};
