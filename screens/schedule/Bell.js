import { useNavigation } from "@react-navigation/native";

import IconButton from "../../components/IconButton.js";
import { useUnreadNotifications } from "../../hooks/useNotifications.js";

export default function Bell(look) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      count={useUnreadNotifications()}
      onPress={() => navigation.navigate("Notifications")}
      {...look}
    />
  );
}
