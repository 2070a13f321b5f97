import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, cornerDisc, layout, space } from "../theme/index.js";
import ConnectionBanner from "./ConnectionBanner.js";
import PageHeader from "./PageHeader.js";

/**
 * A screen: header, scrolling cards, and a `footer` pinned above the keyboard. `action` sits at the
 * header's right. `root` is for a tab or first screen, which has no way back. With `scroll={false}`
 * the children fill the page, as a List does. `wide` lets a tablet use more of its width.
 */
export default function Page({ title, action, footer, onBack, root = false, scroll = true, wide = false, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: wide ? layout.wideContentWidth : layout.contentWidth }];
  const isTab = navigation.getState().type === "tab";

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <View style={styles.disc} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, column]}>
        <PageHeader title={title} action={action} onBack={onBack ?? (root ? null : navigation.goBack)} />
        <ConnectionBanner />
        {scroll ? (
          <ScrollView focusable keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  disc: {
    ...cornerDisc,
    backgroundColor: colors.pink,
    opacity: 0.38,
  },
  column: { width: "100%", alignSelf: "center" },
  fill: { flex: 1 },
  cards: { gap: space.between, paddingHorizontal: space.gutter, paddingBottom: 32 },
  footer: { gap: space.chip, paddingHorizontal: space.gutter, paddingTop: space.chip, paddingBottom: space.card },
});
