import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { StatusScreen } from "@/components/errors/status-screen";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useContentDocument } from "@/hooks/use-content-document";
import type { Scenario } from "@/lib/content/types";

interface ScenarioGateProps {
  scenarioId: string;
  children: (scenario: Scenario) => ReactNode;
}

/** Renders a screen with its scenario, or a loading, locked or error screen in its place. */
export function ScenarioGate({ scenarioId, children }: ScenarioGateProps) {
  const { t } = useTranslation(["practice", "common"]);
  const navigation = useNavigation();
  const result = useContentDocument("scenario", scenarioId);
  if (result.status === "ready") return children(result.document);
  return (
    <StatusScreen>
      {result.status === "loading" && <Skeleton heights={[190, 48, 72, 72]} />}
      {result.status === "unavailable" && (
        <ErrorView
          title={t("common:loadError")}
          error={result.error}
          onRetry={() => result.retry()}
        />
      )}
      {result.status === "locked" && (
        <StatusView
          icon="lock-closed"
          title={t("locked.title")}
          message={t("locked.message")}
          action={{
            label: t("locked.action"),
            onPress: () =>
              navigation.navigate("Paywall", {
                feature: { title: t("locked.feature"), requiredPlan: "plus" },
              }),
          }}
        />
      )}
    </StatusScreen>
  );
}
