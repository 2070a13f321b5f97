import { act, renderHook } from "@testing-library/react-native";

import { phone } from "../../store/phone.js";
import { useStatusActions } from "./useStatusActions.js";

jest.mock("../../store/phone.js", () => ({
  phone: { dispatch: jest.fn(async () => {}), read: () => ({ clashes: [] }), now: Date.now },
}));
jest.mock("../../hooks/useBusiness.js", () => ({ useBusiness: () => ({ timeZone: "America/New_York" }) }));
jest.mock("./CancelSheet.js", () => () => null);
jest.mock("./ConfirmingSheet.js", () => () => null);
jest.mock("sonner-native", () => ({ toast: { success() {} } }));
jest.useFakeTimers();

test("a double tap on Accept does not also accept the request that moves under the thumb", async () => {
  const { result } = renderHook(useStatusActions);
  async function acceptThenWait(id, milliseconds) {
    await act(async () => void result.current.accept({ id }));
    await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  }
  const accepted = () => phone.dispatch.mock.calls.map(([, { id }]) => id);

  await acceptThenWait("first", 300);
  expect(result.current.busy).toBe(true);
  await acceptThenWait("second", 300);
  expect([accepted(), result.current.busy]).toEqual([["first"], false]);

  await acceptThenWait("second", 600);
  expect(accepted()).toEqual(["first", "second"]);
});
