import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { AppState } from "react-native";

import { spawnServer } from "../server/testing/spawnServer.js";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
configure({ asyncUtilTimeout: 20_000 });

const TAPPABLE = /^(button|radio|switch|checkbox|link)$/;

/** Starts a real server for this test file, and points the app at it. Gives an object that fills in with it. */
export function serverForThisFile(env) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await spawnServer(env));
    Constants.expoConfig.extra.serverUrl = server.url;
  });
  afterAll(() => server.close());
  return server;
}

function control(name) {
  const pattern = typeof name === "string" ? new RegExp(`^\\W*${name.replace(/[^\w\s]/g, "\\$&")}(?![a-z'])`) : name;
  return screen.findAllByRole(TAPPABLE, { name: pattern }).then((matches) => matches.at(-1));
}

/** A touch as a phone reports it, some way down an element. */
export const touchOn = (element, locationY) => ({ target: { id: element.props.id }, nativeEvent: { locationY } });

/** The app comes back from the background. Only those still listening hear of it. */
export const returnToApp = () =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    const listening = calls.filter(([event], at) => event === "change" && !results[at].value.remove.mock.calls.length);
    for (const [, listener] of listening) listener("active");
  });

/** Renders the whole app, signed in as a test client's user when `as` is given, with the verbs of the browser journeys. */
export async function openApp({ as } = {}) {
  // Loaded late, because the app reads its server's address as it loads.
  const App = require("../App.js").default;
  const { phone } = require("../store/phone.js");
  const { vault } = require("../utils/vault");
  await (as ? vault.write({ token: as.token, user: as.user }) : vault.clear());
  phone.state.setState(phone.state.getInitialState());
  // The store answers to the network between a test's steps, where no act() can be.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);

  return {
    phone,
    screen,
    control,
    async tap(name) {
      const target = await control(name);
      // The handler's promise is dropped: it may be waiting for the answer to a question.
      await act(async () => void fireEvent.press(target, touchOn(target)));
    },
    type: async (label, value) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), value),
    see: (words) => screen.findAllByText(words, { exact: false }),
  };
}
