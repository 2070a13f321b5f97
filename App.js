import Ionicons from "@expo/vector-icons/Ionicons";
import { PortalProvider } from "@gorhom/portal";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { Suspense, useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ConfirmSheet from "./components/ConfirmSheet.js";
import { useAppUpdates } from "./hooks/useAppUpdates.js";
import FaultBoundary from "./components/FaultBoundary.js";
import { useForeground } from "./hooks/useForeground.js";
import { usePhoneState } from "./hooks/usePhoneState.js";
import { WindowContext } from "./hooks/useWindow.js";
import RootNavigator from "./navigation/RootNavigator.js";
import Toasts from "./navigation/Toasts.js";
import { phone } from "./store/phone.js";
import { colors, fontFiles } from "./theme/index.js";

export default function App() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const started = usePhoneState((state) => state.started);
  const dimensions = useWindowDimensions();
  useForeground(phone.refresh);
  useAppUpdates();
  useEffect(() => {
    phone.start();
    return () => void phone.close();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <WindowContext value={dimensions}>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <Suspense>
              <PortalProvider>
                {started && (fontsLoaded || fontError) && (
                  <FaultBoundary>
                    <RootNavigator />
                  </FaultBoundary>
                )}
                <ConfirmSheet />
              </PortalProvider>
            </Suspense>
            <Toasts />
          </KeyboardProvider>
        </WindowContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
