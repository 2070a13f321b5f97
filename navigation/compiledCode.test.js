import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

function Chosen({ chosen, onPick }) {
  const pick = () => onPick(chosen.id);
  return <Text onPress={pick}>{chosen ? chosen.name : "Nobody"}</Text>;
}

test("a compiled component does not read its handler's values while it is drawn", () => {
  expect(String(Chosen)).toContain("$[0]");
  render(<Chosen chosen={null} onPick={jest.fn()} />);
  expect(screen.getByText("Nobody")).toBeTruthy();
});
