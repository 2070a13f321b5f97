import { useNavigation, useRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { countOf } from "../domain/core/words.js";
import { useAttentionCount, usePhoneState } from "../hooks/usePhoneState.js";
import { space } from "../theme/index.js";
import Notice from "./Notice.js";
import Row from "./Row.js";
import Spinner from "./Spinner.js";
import Text from "./Text.js";

/** Says when the phone is offline or waiting, and when the server has refused something. */
export default function ConnectionBanner({ style }) {
  const navigation = useNavigation();
  const isListingThem = useRoute().name === "NeedsAttention";
  const online = usePhoneState((state) => state.online);
  const slow = usePhoneState((state) => state.slow && state.online);
  const unsent = usePhoneState((state) =>
    state.online ? 0 : state.queue.filter(({ clock, error }) => !clock && !error).length,
  );
  const mismatch = usePhoneState((state) => state.mismatch);
  const attentionCount = useAttentionCount();
  const refused = isListingThem ? 0 : attentionCount;
  if (online && !slow && !refused && !mismatch) return null;

  return (
    <View style={[styles.banner, style]}>
      {!online && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={
            unsent ? `Offline. ${countOf(unsent, "change")} saved on this phone.` : "Offline. Trying to reconnect."
          }
        />
      )}
      {online && <Notice tone="warning" icon="arrow-up-circle-outline" message={mismatch?.message} />}
      {refused > 0 && (
        <Notice
          tone="danger"
          message={`Needs attention: ${countOf(refused, "change")} not saved`}
          action="Review"
          onPress={() => navigation.navigate("NeedsAttention")}
        />
      )}
      {slow && (
        <Row style={styles.waiting}>
          <Spinner delay={0} />
          <Text variant="caption">Waiting for the server</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.chip },
  waiting: { justifyContent: "center" },
});
