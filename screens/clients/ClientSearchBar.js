import { StyleSheet, View } from "react-native";

import SearchField from "../../components/SearchField.js";
import { space } from "../../theme/index.js";

export default function ClientSearchBar({ children, ...props }) {
  return (
    <View style={styles.bar}>
      <SearchField label="Search by name or phone" {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.between, paddingHorizontal: space.gutter, paddingBottom: space.between },
});
