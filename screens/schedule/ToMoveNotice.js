import { useNavigation } from "@react-navigation/native";

import Notice from "../../components/Notice.js";
import { countOf } from "../../domain/core/words.js";
import { entriesToMove } from "../../domain/schedule/agenda/entries.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";

/** Leads to the appointments that have lost their member or their room, while there are any. */
export default function ToMoveNotice() {
  const navigation = useNavigation();
  const { length } = useQuery(entriesToMove, useNow());
  if (!length) return null;
  const message = `${countOf(length, "appointment")} to be moved`;
  return <Notice tone="warning" message={message} action="Sort out" onPress={() => navigation.navigate("ToMove")} />;
}
