import { StyleSheet, View } from "react-native";

import Icon from "../../../components/Icon.js";
import Notice from "../../../components/Notice.js";
import Photo from "../../../components/Photo.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { formatDay, formatTime } from "../../../domain/time/format.js";
import { useAction } from "../../../hooks/useAction.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { phone } from "../../../store/phone.js";
import { colors, radii, space } from "../../../theme/index.js";

const STATES = {
  queued: { icon: "time-outline", word: "Queued", color: colors.secondary },
  sent: { icon: "checkmark", word: "Sent", color: colors.secondary },
  failed: { icon: "alert-circle-outline", word: "Failed", color: colors.dangerText },
};

function StateMark({ state, delivery }) {
  const { icon, word, color } = STATES[state];
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color}>
        {word}
      </Text>
      {/* The message is on the client's page, but with no mail server or gateway its notice went only to the outbox. */}
      {delivery?.state === "saved" && <Text variant="caption">· notice saved locally</Text>}
    </>
  );
}

export default function MessageBubble({ message, onOpenPhoto }) {
  const { id, sender, text, imageId, sentAt, state, delivery } = message;
  const business = useBusiness();
  const [retry] = useAction(() => phone.dispatch("message.retry", { id }));
  const ours = sender === "business";

  return (
    <View style={[styles.message, ours && styles.right]}>
      <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
        {imageId && (
          <Touchable label="Open photo" onPress={() => onOpenPhoto(imageId)}>
            <Photo id={imageId} style={styles.photo} />
          </Touchable>
        )}
        {text ? (
          <Text selectable color={ours ? colors.onPrimary : colors.text}>
            {text}
          </Text>
        ) : null}
      </View>
      <View style={[styles.details, ours && styles.detailsRight]}>
        <Text variant="caption">{`${formatDay(sentAt, business, "D MMM")}, ${formatTime(sentAt, business)}`}</Text>
        {ours && <StateMark state={state} delivery={delivery} />}
      </View>
      {state === "failed" && (
        <Notice tone="danger" message={delivery.error} action="Send again" onPress={retry} style={styles.fault} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: space.tight },
  right: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "82%",
    gap: space.chip,
    paddingHorizontal: space.between,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  ours: { borderBottomRightRadius: 4, backgroundColor: colors.primary },
  theirs: { borderBottomLeftRadius: 4, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  photo: { width: 220, height: 180, borderRadius: 12 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.tight,
  },
  detailsRight: { justifyContent: "flex-end" },
  fault: { alignSelf: "stretch" },
});
