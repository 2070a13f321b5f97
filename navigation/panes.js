// How a desk lays out the one stack of screens: a host, such as the diary, stays in view beside what it opened.

export const TAB_NAMES = ["Schedule", "Clients", "Messages", "More"];

/** What each host `opens` beside itself. One with a `prompt` is a list, which always leaves room for its detail. */
export const HOSTS = {
  Schedule: {
    opens: [
      "Appointment",
      "NewAppointment",
      "Reschedule",
      "EditAppointment",
      "FindTime",
      "Waitlist",
      "WaitlistEntry",
      "Requests",
      "ToMove",
      "TimeOff",
      "Notifications",
      "NeedsAttention",
    ],
  },
  Clients: { opens: ["Client", "ClientForm"], prompt: { icon: "people-outline", title: "Choose a client" } },
  Messages: { opens: ["Thread", "NewMessage"], prompt: { icon: "chatbubble-outline", title: "Choose a conversation" } },
  Sales: { opens: ["Sale"], prompt: { icon: "receipt-outline", title: "Choose a sale" } },
};

/** While a card is being taken, nothing offers a way elsewhere. */
export const WITHOUT_RAIL = ["CardPayment", "CardRefund", "ManualCard"];

// Any other screen that follows from a side pane stays in it.
const NEVER_BESIDE = ["Checkout", "Receipt", "Sales", "Roster", ...WITHOUT_RAIL];

/**
 * The `place` of each screen in a stack of `names`, the first being the tab: "whole", a "main" screen with a
 * "panel", or a "list" with its "detail". A side pane also has the index of its `host`.
 */
export function placesOf(names) {
  const places = [];
  names.forEach((name, index) => {
    const under = places[index - 1];
    if (under?.host !== undefined && !NEVER_BESIDE.includes(name)) places.push(under);
    else if (!HOSTS[names[index - 1]]?.opens.includes(name))
      places.push({ place: HOSTS[name]?.prompt ? "list" : "whole" });
    else if (under.place === "list") places.push({ place: "detail", host: index - 1 });
    else places.splice(-1, 1, { place: "main" }, { place: "panel", host: index - 1 });
  });
  return places;
}

/** An action that turns to a tab and opens a screen over it, so that unsaved typing is asked about once. */
export const openOnTab = (tab, name, params) => ({ type: "OPEN_ON_TAB", payload: { tab, name, params } });

// A route's key starts with its name, and the tabs are all inside the first route.
const hostIndexOf = ({ routes }, key = "") =>
  TAB_NAMES.some((tab) => key.startsWith(`${tab}-`))
    ? 0
    : routes.findIndex((route) => route.key === key && route.name in HOSTS);

const isSameScreen = (a, b) => a?.name === b?.name && JSON.stringify(a?.params) === JSON.stringify(b?.params);

/** Extends a stack's router: what a host opens takes the place of what it had open, so the stack never piles up. */
export const withPanes = (stack) => ({
  getStateForAction(state, action, options) {
    const after = (from, next) => stack.getStateForAction(from, next, options);
    if (action.type === "OPEN_ON_TAB") {
      const { tab, ...payload } = action.payload;
      const home = after(state, { type: "POP_TO", payload: { name: "Home", params: { screen: tab } } });
      return after(home, { type: "NAVIGATE", payload });
    }
    const host = ["NAVIGATE", "GO_BACK"].includes(action.type) ? hostIndexOf(state, action.source) : -1;
    const updatesTop = action.payload?.merge && action.payload.name === state.routes[state.index].name;
    if (host < 0 || host === state.index || updatesTop) return after(state, action);
    const upTo = (index) => stack.getStateForRouteFocus(state, state.routes[index].key);
    return isSameScreen(state.routes[host + 1], action.payload) ? upTo(host + 1) : after(upTo(host), action);
  },
});
