import { useNavigation } from "@react-navigation/native";

import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { useIsOwner } from "../../hooks/usePhoneState.js";

/** Rows that each open a `screen`. For staff, a link's `staff` makes it "hidden", or "readOnly" with nothing to tap. */
export default function LinkGroup({ title, links }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <RowGroup title={title}>
      {links
        .filter(({ staff }) => isOwner || staff !== "hidden")
        .map(({ screen, staff, ...row }) => (
          <ListRow key={screen} onPress={isOwner || !staff ? () => navigation.navigate(screen) : null} {...row} />
        ))}
    </RowGroup>
  );
}
