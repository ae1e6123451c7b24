import { NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";

import { LinkOpener } from "@/app/navigation/link-opener";
import { NAVIGATION_THEMES } from "@/app/navigation/navigation-theme";
import { SignedInNavigator } from "@/app/navigation/signed-in-navigator";
import { SignedOutNavigator } from "@/app/navigation/signed-out-navigator";
import type { PendingLink } from "@/hooks/use-pending-link";
import { useSession } from "@/hooks/use-session";
import { useSystemCleanup, useSystemUpdates } from "@/hooks/use-system-updates";
import { useTheme } from "@/hooks/use-theme";

interface RootNavigatorProps {
  pendingLink: PendingLink | null;
}

const SIGN_IN_STATE = { routes: [{ name: "Welcome" }, { name: "SignIn" }] };

/** A component of its own, so that a change of data does not render the navigator again. */
function SystemUpdates() {
  useSystemUpdates();
  return null;
}

function SignedInContent({ pendingLink }: RootNavigatorProps) {
  return (
    <>
      <SignedInNavigator />
      <SystemUpdates />
      {pendingLink && <LinkOpener {...pendingLink} />}
    </>
  );
}

function SignedOutContent() {
  useSystemCleanup();
  return <SignedOutNavigator />;
}

export function RootNavigator({ pendingLink }: RootNavigatorProps) {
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
      {status === "signedIn" ? <SignedInContent pendingLink={pendingLink} /> : <SignedOutContent />}
    </NavigationContainer>
  );
}
