import { useWindowDimensions } from "react-native";

import Button from "./Button.js";
import Photo from "./Photo.js";
import Sheet from "./Sheet.js";

/** One photo, whole. Children are further buttons. */
export default function PhotoViewer({ id, base64, onClose, children }) {
  const { height } = useWindowDimensions();
  return (
    <Sheet title="Photo" onClose={onClose}>
      <Photo id={id} base64={base64} contentFit="contain" style={{ height: height * 0.55 }} />
      <Button title="Done" onPress={onClose} />
      {children}
    </Sheet>
  );
}
