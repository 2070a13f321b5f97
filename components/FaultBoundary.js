import { ErrorBoundary } from "react-error-boundary";
import { ScrollView, StyleSheet } from "react-native";

import { colors } from "../theme/index.js";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";

/** Keeps a bug in one screen from blanking the app. What it shows reads no records, since they may be the cause. */
export default function FaultBoundary({ navigation, children }) {
  const fallback = ({ resetErrorBoundary }) => (
    <ScrollView style={styles.page} contentContainerStyle={styles.centred}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title="This screen could not be shown"
        message="Everything that you saved is safe."
      >
        <Button title="Try again" onPress={() => resetErrorBoundary()} />
        {navigation?.canGoBack() && <Button variant="plain" title="Back" onPress={() => navigation.goBack()} />}
      </EmptyState>
    </ScrollView>
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  centred: { flexGrow: 1, justifyContent: "center" },
});
