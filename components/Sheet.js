import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "../hooks/useBackButton.js";
import { CoverContext, useCover, useIsCovered } from "../hooks/useCover.js";
import { colors, layout, radii, space } from "../theme/index.js";
import IconWell from "./IconWell.js";
import Text from "./Text.js";

const SLIDE = { duration: 180 };

const Background = ({ style }) => <View style={[style, styles.background]} />;

const Handle = () => <View style={styles.handle} />;

/**
 * A bottom sheet, open for as long as it is rendered. It is drawn outside the screen, so its
 * children cannot use navigation hooks, and a typed field's state belongs in a child component.
 * While another screen covers its own, it steps aside, with any sheet opened from it.
 */
export default function Sheet({ title, message, icon, tone, onClose, children }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const cover = useCover();
  const isCovered = useIsCovered();
  useBackButton(isCovered ? null : onClose);

  return (
    <Portal>
      <View
        role={isCovered ? undefined : "dialog"}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={title}
        style={[StyleSheet.absoluteFill, isCovered && styles.aside]}
      >
        <Pressable role="button" aria-label="Close" onPress={() => onClose()} style={styles.scrim} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          animationConfigs={SLIDE}
          topInset={insets.top + space.section}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - layout.contentWidth) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
              <View style={styles.heading}>
                {icon && <IconWell icon={icon} tone={tone} size={64} />}
                <Text variant="title" center>
                  {title}
                </Text>
                {message ? (
                  <Text color={colors.secondary} center>
                    {message}
                  </Text>
                ) : null}
              </View>
              <CoverContext value={cover}>{children}</CoverContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Off the screen, not removed, so that it keeps its size and what was typed.
  aside: { opacity: 0, transform: [{ translateX: "-100%" }] },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.card },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: space.between,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { gap: space.between, paddingHorizontal: space.gutter },
  heading: { alignItems: "center", gap: space.between },
});
