import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { StatusView } from "@/components/ui/status-view";
import { UiProvider } from "@/components/ui/ui-provider";

/** It has a `UiProvider` of its own, because the app's renders the sheets, which can crash too. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <UiProvider>
      <Screen>
        <ScreenScroll>
          <StatusView
            isFailure
            icon="bug"
            title={t("crash.title")}
            message={t("crash.message")}
            action={{ label: t("crash.action"), onPress: () => resetErrorBoundary() }}
          />
        </ScreenScroll>
      </Screen>
    </UiProvider>
  );
}
