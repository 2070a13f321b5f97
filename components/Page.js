import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePane } from "../hooks/usePane.js";
import { colors, cornerDisc, layout, space } from "../theme/index.js";
import ConnectionBanner from "./ConnectionBanner.js";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "./keyboardViews";
import PageHeader from "./PageHeader.js";

// Room under a field that is being typed in, for its error and the footer.
const CLEAR_OF_KEYBOARD = 110;

/**
 * A screen: header, scrolling cards, and a `footer` pinned above the keyboard. `action` sits at the
 * header's right. `root` is for a tab or first screen, which has no way back, and may have a `leading` button in its place.
 * With `scroll={false}` the children fill the page, as a List does. `wide` lets a tablet use more of its width.
 * The first screen of a desk's side pane has Close in place of Back.
 */
export default function Page({
  title,
  subtitle,
  leading,
  action,
  footer,
  onBack,
  root = false,
  scroll = true,
  wide = false,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { place, isDesk, isSide, isFirst } = usePane();
  const closes = isFirst && !onBack;
  const column = [styles.column, wide && styles.wide];
  const bottom = navigation.getState().type === "tab" && !isDesk ? 0 : insets.bottom;
  const top = (
    <>
      <PageHeader
        title={title}
        subtitle={subtitle}
        leading={leading}
        action={action}
        onBack={onBack ?? (root || closes ? null : navigation.goBack)}
        onClose={closes ? navigation.goBack : null}
      />
      {!isSide && <ConnectionBanner />}
    </>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottom }]}>
      {place !== "list" && <View style={styles.disc} />}
      {scroll ? (
        <View style={column}>
          {top}
          <KeyboardAwareScrollView
            focusable
            bottomOffset={CLEAR_OF_KEYBOARD}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cards}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer && (
            <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
              {footer}
            </KeyboardStickyView>
          )}
        </View>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={column}>
          {top}
          <View style={styles.fill}>{children}</View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      )}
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
  column: { flex: 1, width: "100%", maxWidth: layout.contentWidth, alignSelf: "center" },
  wide: { maxWidth: layout.wideContentWidth },
  fill: { flex: 1 },
  cards: { gap: space.between, paddingHorizontal: space.gutter, paddingBottom: 32 },
  footer: {
    gap: space.chip,
    paddingHorizontal: space.gutter,
    paddingTop: space.chip,
    paddingBottom: space.card,
    backgroundColor: colors.page,
  },
});
