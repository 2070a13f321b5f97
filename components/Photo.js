import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useOnline, usePhoneState } from "../hooks/usePhoneState.js";
import { phone } from "../store/phone.js";
import { colors, radii } from "../theme/index.js";
import { serverUrl } from "../utils/serverUrl";
import Icon from "./Icon.js";

const queuedImage = (queue, id) =>
  queue.find(({ change }) => change.type === "image.add" && change.data.id === id)?.change.data;

function Picture({ id, label, base64, contentFit }) {
  const queued = usePhoneState((state) => queuedImage(state.queue, id));
  // Kept after the upload, so that the picture does not blink as it leaves the queue.
  const [local] = useState(base64 ?? queued?.base64);
  const online = useOnline();
  const source = useMemo(
    () =>
      local
        ? { uri: `data:image/jpeg;base64,${local}` }
        : { uri: `${serverUrl}/images/${id}`, headers: phone.api.authorization() },
    [id, local],
  );
  // The key makes an image that could not be fetched try again when the connection is back.
  return (
    <Image
      key={online}
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** An image by id, from the queue or else the server. Give `base64` for one not yet dispatched, and a size in `style`. */
export default function Photo({ id, label = "Photo", base64, contentFit = "cover", style }) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} />
      <Picture key={id} id={id} label={label} base64={base64} contentFit={contentFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.well,
    backgroundColor: colors.tint,
  },
});
