import { useNavigation } from "@react-navigation/native";

import { useMay } from "../hooks/usePhoneState.js";
import Button from "./Button.js";
import IconButton from "./IconButton.js";

/** Opens Export on a `kind` of table, and on the dates in view. With a `title` it is a plain button, not an icon. */
export default function ExportButton({ kind, period, title }) {
  const navigation = useNavigation();
  if (!useMay("moveData")) return null;
  const dates = period && { from: period.from, to: period.to, ...(period.unit && { unit: period.unit }) };
  const open = () => navigation.navigate("Export", { kind, ...dates });
  if (title) return <Button variant="plain" icon="share-outline" title={title} onPress={open} />;
  return <IconButton icon="share-outline" label="Export" onPress={open} />;
}
