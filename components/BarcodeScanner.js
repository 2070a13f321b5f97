import { useIsFocused, useNavigation } from "@react-navigation/native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { watchSightings } from "../domain/checkout/cart/sightings.js";
import { useForeground } from "../hooks/useForeground.js";
import { colors, radii, space } from "../theme/index.js";
import { prepareBarcodeReader } from "../utils/barcodeReader";
import { openSettings } from "../utils/openSettings";
import Button from "./Button.js";
import Card from "./Card.js";
import EmptyState from "./EmptyState.js";
import Field from "./Field.js";
import Text from "./Text.js";

const RETAIL_CODES = { barcodeTypes: ["upc_a", "upc_e", "ean13", "ean8", "code128", "code39", "itf14"] };
const QUARTER_TURNS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

prepareBarcodeReader();

function Viewfinder({ onSighting }) {
  const [permission, , checkPermission] = useCameraPermissions({ get: false, request: true });
  const [broken, setBroken] = useState(false);
  const isFocused = useIsFocused();
  useForeground(checkPermission);

  if (permission?.granted === false) {
    return (
      <Card>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="Camera access is off"
          message="Allow the camera in Settings to scan, or type the code below."
        >
          <Button compact variant="secondary" title="Open Settings" onPress={openSettings} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <View style={styles.viewfinder}>
      {permission && isFocused && (
        <CameraView
          facing="back"
          barcodeScannerSettings={RETAIL_CODES}
          onBarcodeScanned={({ data }) => onSighting(data)}
          onMountError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.window}>
        {QUARTER_TURNS.map((corner, index) => (
          <View key={index} style={[styles.bracket, corner]} />
        ))}
      </View>
      <Text variant="captionStrong" color={colors.onPrimary} center style={styles.advice}>
        {broken ? "The camera could not start. Type the code below." : "Hold a barcode inside the frame"}
      </Text>
    </View>
  );
}

function TypedCode({ onCode }) {
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);

  function submit() {
    setError(code.trim() ? null : "Type the digits under the barcode.");
    setCode("");
    if (code.trim()) onCode(code.trim());
  }

  return (
    <Card>
      <Field
        kind="code"
        icon="barcode-outline"
        label="Or type the code"
        value={code}
        error={error}
        maxLength={48}
        blurOnSubmit={false}
        onChange={setCode}
        onSubmitEditing={submit}
      />
      <Button compact variant="secondary" title="Look up" onPress={submit} />
    </Card>
  );
}

/**
 * The camera and a field for a typed code, for a Page; `children` go between them. `onCode` hears
 * a code once each time it comes into view, and never while `paused` or behind another screen.
 */
export default function BarcodeScanner({ onCode, paused = false, children }) {
  const navigation = useNavigation();
  const [isNew] = useState(watchSightings);
  // In a browser the camera keeps the first listener that it was given.
  const latest = useRef(null);
  useEffect(() => {
    latest.current = paused ? null : onCode;
  });

  function onSighting(code) {
    if (isNew(code, Date.now()) && navigation.isFocused()) latest.current?.(code);
  }

  return (
    <>
      <Viewfinder onSighting={onSighting} />
      {children}
      <TypedCode onCode={onCode} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 260,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  window: { width: "76%", height: 150, borderRadius: radii.field, boxShadow: `0 0 0 640px ${colors.scrim}` },
  bracket: {
    position: "absolute",
    width: 32,
    height: 32,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.field,
    borderColor: colors.onPrimary,
  },
  advice: { position: "absolute", bottom: space.card, paddingHorizontal: space.card },
});
