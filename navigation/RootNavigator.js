import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { usePhoneState } from "../hooks/usePhoneState.js";
import FirstSyncScreen from "../screens/auth/FirstSyncScreen.js";
import SignInScreen from "../screens/auth/SignInScreen.js";
import SetupScreen from "../screens/setup/SetupScreen.js";
import { colors } from "../theme/index.js";
import BackgroundWork from "./BackgroundWork.js";
import HomeTabs from "./HomeTabs.js";
import { linking } from "./links.js";
import OnceLoaded, { onceLoaded } from "./OnceLoaded.js";
import { withPanes } from "./panes.js";
import { inPanes } from "./PaneStack.js";
import { stackScreens } from "./screens.js";

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary } };
const screenOptions = { headerShown: false };
const documentTitle = { formatter: () => "Chairside" };
const signedIn = { screenLayout: onceLoaded, layout: inPanes, UNSTABLE_router: withPanes };

const ENTRANCES = { SignIn: SignInScreen, Setup: SetupScreen, FirstSync: FirstSyncScreen };

function entranceFor({ user, ready }) {
  if (!user) return "SignIn";
  if (!user.businessId) return "Setup";
  return ready ? null : "FirstSync";
}

export default function RootNavigator() {
  const entrance = usePhoneState(entranceFor);
  const screens = entrance ? { [entrance]: ENTRANCES[entrance] } : { Home: HomeTabs, ...stackScreens };

  return (
    <NavigationContainer
      key={entrance}
      theme={theme}
      documentTitle={documentTitle}
      linking={entrance ? undefined : linking}
    >
      <Stack.Navigator screenOptions={screenOptions} {...(!entrance && signedIn)}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {!entrance && (
        <OnceLoaded>
          <BackgroundWork />
        </OnceLoaded>
      )}
    </NavigationContainer>
  );
}
