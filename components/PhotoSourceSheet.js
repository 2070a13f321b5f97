import { useState } from "react";

import { messageOf, useAction } from "../hooks/useAction.js";
import { phone } from "../store/phone.js";
import { openSettings } from "../utils/openSettings";
import { choosePhoto } from "../utils/photoPicker.js";
import Button from "./Button.js";
import Notice from "./Notice.js";
import Sheet from "./Sheet.js";

/**
 * Asks for a photo from the camera or library. `onPick` gets its `image.add` change, whose `data.id`
 * is the image's id, to dispatch just before the change that uses it.
 */
export default function PhotoSourceSheet({ onPick, onClose }) {
  const [fault, setFault] = useState(null);
  const [pick, busy] = useAction(
    async (source) => {
      setFault(null);
      const base64 = await choosePhoto(source);
      if (!base64) return;
      await onPick({ type: "image.add", data: { id: phone.newId(), base64 } });
      onClose();
    },
    (error) => setFault({ message: messageOf(error), denied: error.code === "camera_denied" }),
  );

  return (
    <Sheet title="Add a photo" icon="image-outline" onClose={onClose}>
      <Notice
        tone="danger"
        message={fault?.message}
        {...(fault?.denied && { action: "Settings", onPress: openSettings })}
      />
      <Button title="Take a photo" icon="camera-outline" disabled={busy} onPress={() => pick("camera")} />
      <Button
        title="Choose from library"
        icon="images-outline"
        variant="secondary"
        busy={busy}
        onPress={() => pick("library")}
      />
    </Sheet>
  );
}
