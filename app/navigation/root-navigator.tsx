import { NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";

import { NAVIGATION_THEMES } from "@/app/navigation/navigation-theme";
import { SignedInNavigator } from "@/app/navigation/signed-in-navigator";
import { SignedOutNavigator } from "@/app/navigation/signed-out-navigator";
import { useSession } from "@/hooks/use-session";
import { useTheme } from "@/hooks/use-theme";

const SIGN_IN_STATE = { routes: [{ name: "Welcome" }, { name: "SignIn" }] };

export function RootNavigator() {
  const { scheme } = useTheme();
  const { status, endReason, lastEmail } = useSession();
  if (status === "loading") return null;

  const wasSessionInterrupted =
    lastEmail !== null || (endReason !== null && endReason !== "signedOut");
  return (
    <NavigationContainer
      key={status}
      theme={NAVIGATION_THEMES[scheme]}
      initialState={wasSessionInterrupted ? SIGN_IN_STATE : undefined}
      onReady={SplashScreen.hide}
    >
      {status === "signedIn" ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
