import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { StatusView } from "@/components/ui/status-view";
import { useLessons } from "@/hooks/use-lessons";
import type { Lesson } from "@/lib/content/types";

interface LessonsGateProps<Reference, Item> {
  references: Reference[];
  /** Finds the referenced items. An outdated lesson on the device can lack some. */
  resolveItems: (references: Reference[], lessons: Lesson[]) => Item[];
  children: (items: Item[]) => ReactNode;
}

/** Renders `children` with at least one item, or a loading or error screen in their place. */
export function LessonsGate<Reference extends { lessonId: string }, Item>({
  references,
  resolveItems,
  children,
}: LessonsGateProps<Reference, Item>) {
  const { t } = useTranslation("review");
  const result = useLessons(references.map((reference) => reference.lessonId));
  const items = result.status === "ready" ? resolveItems(references, result.lessons) : [];
  if (items.length > 0) return children(items);
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      <ScreenScroll>
        {result.status === "loading" && <Skeleton heights={[360]} />}
        {result.status === "unavailable" && (
          <ErrorView title={t("loadFailed")} error={result.error} onRetry={result.retry} />
        )}
        {result.status === "ready" && (
          <StatusView
            icon="cloud-download"
            title={t("outdated.title")}
            message={t("outdated.message")}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
