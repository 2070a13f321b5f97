import { StyleSheet, View } from "react-native";

import { colors, space } from "../theme/index.js";
import IconWell from "./IconWell.js";
import Text from "./Text.js";

/** What a list says when it has nothing to show. Children are the buttons for what to do next. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.empty}>
      <IconWell icon={icon} tone={tone} size={64} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message && (
        <Text color={colors.secondary} center>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.between, paddingVertical: 40, paddingHorizontal: space.section },
});
