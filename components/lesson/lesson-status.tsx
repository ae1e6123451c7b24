import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import type { DocumentNotReady } from "@/hooks/use-content-document";
import { isConnectionError } from "@/lib/api/api-error";

interface LessonStatusProps {
  lessonId: string;
  result: DocumentNotReady;
}

/** The screen of a lesson that is loading, locked or unavailable. */
export function LessonStatus(props: LessonStatusProps) {
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      <ScreenScroll>
        <StatusContent {...props} />
      </ScreenScroll>
    </Screen>
  );
}

function StatusContent({ lessonId, result }: LessonStatusProps) {
  const { t } = useTranslation(["lesson", "common"]);
  const navigation = useNavigation();

  if (result.status === "loading") return <Skeleton heights={[56, 180, 28, 200]} />;
  if (result.status === "locked") {
    return (
      <StatusView
        icon="lock-closed"
        title={t("locked.title")}
        message={t("locked.message")}
        action={{
          label: t("locked.action"),
          onPress: () => navigation.navigate("Paywall", { lessonId }),
        }}
      />
    );
  }
  const isOffline = isConnectionError(result.error);
  return (
    <StatusView
      isFailure
      icon={isOffline ? "cloud-offline" : "alert-circle"}
      title={isOffline ? t("common:needsConnection") : t("loadFailed.title")}
      message={isOffline ? t("offline.message") : t("loadFailed.message")}
      action={{ label: t("common:retry"), onPress: result.retry }}
    />
  );
}
