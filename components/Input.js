import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { TextInput } from "react-native";

/** A text input that, inside a sheet, lifts the sheet above the keyboard. */
export default function Input(props) {
  const Component = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return <Component {...props} />;
}
