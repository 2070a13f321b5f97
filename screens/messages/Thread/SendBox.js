import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import Field from "../../../components/Field.js";
import IconButton from "../../../components/IconButton.js";
import Photo from "../../../components/Photo.js";
import PhotoSourceSheet from "../../../components/PhotoSourceSheet.js";
import Row from "../../../components/Row.js";
import { messageOf, useAction } from "../../../hooks/useAction.js";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard.js";
import { phone } from "../../../store/phone.js";
import { colors, layout } from "../../../theme/index.js";

export default function SendBox({ clientId, onSent }) {
  const [text, setText] = useState("");
  const [image, setImage] = useState(null);
  const [attaching, setAttaching] = useState(false);
  const [error, setError] = useState(null);
  const hasDraft = Boolean(text.trim() || image);
  useLeaveGuard(hasDraft);

  const [send] = useAction(
    async () => {
      const message = { type: "message.send", data: { id: phone.newId(), clientId, text, imageId: image?.data.id } };
      await phone.dispatchAll(image ? [image, message] : [message]);
      // Whatever was typed while it was being saved begins the next message.
      setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
      setImage(null);
      setError(null);
      onSent();
    },
    (fault) => setError(messageOf(fault)),
  );

  return (
    <>
      {image && (
        <Row>
          <Photo {...image.data} label="Photo to send" style={styles.preview} />
          <IconButton icon="close" label="Remove the photo" onPress={() => setImage(null)} />
        </Row>
      )}
      <Row>
        <IconButton icon="image-outline" label="Attach a photo" onPress={() => setAttaching(true)} />
        <View style={styles.field}>
          <Field
            hideLabel
            multiline
            label="Message"
            placeholder="Write a message"
            value={text}
            onChange={setText}
            error={error}
            inputStyle={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          color={colors.onPrimary}
          disabled={!hasDraft}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {attaching && <PhotoSourceSheet onPick={setImage} onClose={() => setAttaching(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72 },
  field: { flex: 1 },
  input: {
    minHeight: layout.touch,
    maxHeight: 120,
    alignSelf: "center",
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  send: { backgroundColor: colors.primary },
});
