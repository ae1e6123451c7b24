import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { useLessons } from "@/hooks/use-lessons";
import type { Lesson } from "@/lib/content/types";

interface LessonsGateProps {
  lessonIds: string[];
  children: (lessons: Lesson[]) => ReactNode;
}

/** Renders `children` with the lessons, or a loading or error screen in their place. */
export function LessonsGate({ lessonIds, children }: LessonsGateProps) {
  const { t } = useTranslation("review");
  const result = useLessons(lessonIds);
  if (result.status === "ready") return children(result.lessons);
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      <ScreenScroll>
        {result.status === "loading" ? (
          <Skeleton heights={[360]} />
        ) : (
          <ErrorView title={t("loadFailed")} error={result.error} onRetry={result.retry} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
