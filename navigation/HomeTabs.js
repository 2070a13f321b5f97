import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { Platform, StyleSheet } from "react-native";

import KeptPane from "../components/KeptPane.js";
import { usePane } from "../hooks/usePane.js";
import ClientsScreen from "../screens/clients/ClientsScreen.js";
import MessagesScreen from "../screens/messages/MessagesScreen.js";
import ScheduleScreen from "../screens/schedule/ScheduleScreen.js";
import MoreScreen from "../screens/settings/MoreScreen.js";
import { unseen } from "../theme/index.js";
import BottomBar from "./BottomBar.js";
import { onceLoaded } from "./OnceLoaded.js";

const Tabs = createBottomTabNavigator();

/** A browser would leave the other tabs beneath this one, within a keyboard's reach. */
function screenOptions({ route, navigation }) {
  const { routes, index } = navigation.getState();
  return { headerShown: false, sceneStyle: Platform.OS === "web" && routes[index].key !== route.key ? unseen : null };
}

function TabPane({ name, children }) {
  const hidden = useNavigationState(({ routes, index }) => routes[index].name !== name);
  return (
    <KeptPane hidden={hidden} style={styles.tab}>
      {children}
    </KeptPane>
  );
}

const inTabPane = (screen) => <TabPane name={screen.route.name}>{onceLoaded(screen)}</TabPane>;

const BarUnlessDesk = (props) => !usePane().isDesk && <BottomBar {...props} />;
const renderBar = (props) => <BarUnlessDesk {...props} />;

export default function HomeTabs() {
  return (
    <Tabs.Navigator screenOptions={screenOptions} screenLayout={inTabPane} tabBar={renderBar}>
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Clients" component={ClientsScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
