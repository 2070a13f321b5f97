import { useNavigation } from "@react-navigation/native";

import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { may } from "../../domain/core/capabilities.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";

/** Rows that each open a `screen`. Without the capability that it `needs`, a link is hidden, unless it is `readable`. */
export default function LinkGroup({ title, links }) {
  const navigation = useNavigation();
  const role = usePhoneState((state) => state.role);
  const mayOpen = (needs = "member") => may({ role }, needs);
  return (
    <RowGroup title={title}>
      {links
        .filter(({ needs, readable }) => readable || mayOpen(needs))
        .map(({ screen, needs, readable, ...row }) => (
          <ListRow key={screen} onPress={mayOpen(needs) ? () => navigation.navigate(screen) : null} {...row} />
        ))}
    </RowGroup>
  );
}
