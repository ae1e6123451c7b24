import "@/global.css";

import * as SplashScreen from "expo-splash-screen";
import { ErrorBoundary } from "react-error-boundary";

import { CrashScreen } from "@/app/crash-screen";
import { RootNavigator } from "@/app/navigation/root-navigator";
import { UiProvider } from "@/components/ui/ui-provider";
import { DataProvider } from "@/hooks/data-provider";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { usePendingLink } from "@/hooks/use-pending-link";
import type { Services } from "@/lib/services/services";

// RootNavigator hides the splash screen once the first screen is ready.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const pendingLink = usePendingLink(services);
  return (
    <DataProvider services={services}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => services.reportError(error)}
      >
        <UiProvider>{areFontsReady && <RootNavigator pendingLink={pendingLink} />}</UiProvider>
      </ErrorBoundary>
    </DataProvider>
  );
}
