import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/Button.js";

const paramsOf = ({ clientId, parts }) => ({
  ...(clientId && { clientId }),
  serviceIds: parts.map(({ service }) => service.id).join(),
  staffId: parts[0].staffId,
});

/** The buttons that take a draft elsewhere when its day will not do. `leave` gives the draft up without asking. */
export function useOtherWays(draft, leave) {
  const navigation = useNavigation();
  const findTime = () => leave(() => navigation.replace("FindTime", paramsOf(draft)));
  const wait = () => leave(() => navigation.replace("WaitlistEntry", { ...paramsOf(draft), date: draft.when.date }));
  return {
    findTime: <Button compact variant="plain" icon="search" title="Find a time" onPress={findTime} />,
    waitlist: draft.clientId && (
      <Button variant="plain" icon="hourglass-outline" title="Add to waitlist" onPress={wait} />
    ),
  };
}
