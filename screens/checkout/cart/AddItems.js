import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import Chip from "../../../components/Chip.js";
import Sheet from "../../../components/Sheet.js";
import { shortcuts } from "../../../domain/checkout/cart/shelves.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { space } from "../../../theme/index.js";
import KindTiles from "./KindTiles.js";
import { LINE_KINDS } from "./lineKinds.js";
import Shelf from "./Shelf.js";
import { useRecentCounts } from "./useRecentCounts.js";

/** On a phone: the most sold items one tap away, and a sheet for the rest of each kind. */
export default function AddItems({ counter: { cart, add } }) {
  const [kind, setKind] = useState(null);
  const money = useMoney();
  const counts = useRecentCounts();

  function addFromSheet(item) {
    setKind(null);
    add(item);
  }

  const chips = useQuery(shortcuts, counts).map((item) => {
    const title = item.name ?? `${money(item.unitCents)} gift card`;
    return (
      <Chip
        key={item.refId ?? item.kind}
        tone="brand"
        icon="add"
        title={title}
        label={`Add ${title}`}
        style={styles.shortcut}
        onPress={() => add(item)}
      />
    );
  });

  return (
    <>
      <KindTiles onChoose={setKind} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.shortcuts}
      >
        {chips}
      </ScrollView>
      {kind && (
        <Sheet
          title={`Add a ${LINE_KINDS[kind].noun ?? LINE_KINDS[kind].title.toLowerCase()}`}
          onClose={() => setKind(null)}
        >
          <Shelf kind={kind} counts={counts} clientId={cart.clientId} onAdd={addFromSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  shortcut: { maxWidth: 220 },
  shortcuts: { gap: space.chip, paddingHorizontal: space.gutter },
});
