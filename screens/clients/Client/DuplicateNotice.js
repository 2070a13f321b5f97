import { useNavigation } from "@react-navigation/native";

import Notice from "../../../components/Notice.js";
import { possibleDuplicateOf } from "../../../domain/clients/duplicates.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";

export default function DuplicateNotice({ clientId }) {
  const navigation = useNavigation();
  const merges = useMay("moveData");
  const duplicate = useQuery(possibleDuplicateOf, clientId);
  if (!duplicate) return null;
  const { other, reason } = duplicate;
  const route = merges ? ["MergeClients", { id: clientId, otherId: other.id }] : ["Client", { id: other.id }];
  return (
    <Notice
      icon="copy-outline"
      message={`Possible duplicate of ${other.name}: ${reason.toLowerCase()}.`}
      action={merges ? "Compare" : "Open"}
      onPress={() => navigation.push(...route)}
    />
  );
}
