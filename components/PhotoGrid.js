import { useState } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../hooks/useAction.js";
import { confirm } from "../store/confirm.js";
import { colors, radii, space } from "../theme/index.js";
import Button from "./Button.js";
import Icon from "./Icon.js";
import Photo from "./Photo.js";
import PhotoSourceSheet from "./PhotoSourceSheet.js";
import PhotoViewer from "./PhotoViewer.js";
import Row from "./Row.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const SIDE = 88;

/**
 * A record's photos, to view, add and remove. `onAdd` is PhotoSourceSheet's `onPick`; `onRemove` gets an id.
 * `uploads` are those that were picked and are not dispatched yet.
 */
export default function PhotoGrid({ ids, uploads = [], onAdd, onRemove }) {
  const [adding, setAdding] = useState(false);
  const [viewed, setViewed] = useState(null);
  const unsaved = (id) => uploads.find(({ data }) => data.id === id)?.data.base64;
  const [remove] = useAction(async (id) => {
    setViewed(null);
    if (await confirm({ title: "Remove this photo?", confirmLabel: "Remove", danger: true })) await onRemove(id);
  });

  return (
    <Row wrap>
      {ids.map((id, index) => (
        <Touchable key={id} label={`Open photo ${index + 1}`} onPress={() => setViewed(id)}>
          <Photo id={id} base64={unsaved(id)} label={`Photo ${index + 1}`} style={styles.photo} />
        </Touchable>
      ))}
      <Touchable onPress={() => setAdding(true)} style={styles.add}>
        <Icon name="camera-outline" size={24} />
        <Text variant="captionStrong" color={colors.pressed} center>
          Add photo
        </Text>
      </Touchable>
      {adding && <PhotoSourceSheet onPick={onAdd} onClose={() => setAdding(false)} />}
      {viewed && (
        <PhotoViewer id={viewed} base64={unsaved(viewed)} onClose={() => setViewed(null)}>
          <Button title="Remove photo" variant="dangerPlain" onPress={() => remove(viewed)} />
        </PhotoViewer>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: SIDE, height: SIDE },
  add: {
    minWidth: SIDE,
    minHeight: SIDE,
    paddingHorizontal: space.chip,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.well,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
  },
});
