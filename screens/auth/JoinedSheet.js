import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useLocal, usePhoneState } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";
import { leaveBusiness } from "../../store/signIn.js";

/** Tells an invited person which business they have joined, once. */
export default function JoinedSheet() {
  const justJoined = usePhoneState((state) => state.user?.justJoined);
  const welcomed = useLocal("welcomed");
  const business = useBusiness();
  const me = useMe();
  const [leave, leaving] = useAction(leaveBusiness);
  if (!justJoined || welcomed) return null;

  const stay = () => phone.setLocal("welcomed", true);
  return (
    <Sheet
      icon="people-outline"
      title={`You have joined ${business.name}`}
      message={`They invited you as ${me.name}.`}
      onClose={stay}
    >
      <Button title="Continue" onPress={stay} />
      <Button variant="plain" title="Leave and start my own business" busy={leaving} onPress={leave} />
    </Sheet>
  );
}
