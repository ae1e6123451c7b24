import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { StatusView } from "@/components/ui/status-view";
import { Text } from "@/components/ui/text";
import { useMistakes } from "@/hooks/use-mistakes";
import { useUnlockedLessons } from "@/hooks/use-unlocked-lessons";
import type { ScreenProps } from "@/lib/navigation/routes";
import type { Mistake } from "@/lib/review/mistakes";

const MAX_BATCH_SIZE = 10;

/** One row for each lesson that has any of `mistakes`. */
function MistakeSection({ title, mistakes }: { title: string; mistakes: Mistake[] }) {
  const { t } = useTranslation("review");
  const navigation = useNavigation();
  const groups = useUnlockedLessons()
    .map((lesson) => ({ lesson, items: mistakes.filter(({ lessonId }) => lessonId === lesson.id) }))
    .filter(({ items }) => items.length > 0);
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {groups.map(({ lesson, items }) => (
          <Row
            key={lesson.id}
            title={lesson.topic}
            subtitle={t("mistakes.count", { count: items.length })}
            leading={
              items[0]?.isDue ? (
                <IconTile icon="refresh" color="rose" />
              ) : (
                <IconTile icon="moon" color="slate" />
              )
            }
            onPress={() => navigation.navigate("QuestionSession", { items })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function MistakesScreen({ navigation }: ScreenProps<"Mistakes">) {
  const { t } = useTranslation("review");
  const mistakes = useMistakes();
  const dueMistakes = mistakes.filter((mistake) => mistake.isDue);
  const batch = dueMistakes.slice(0, MAX_BATCH_SIZE);
  return (
    <Screen>
      <ScreenHeader title={t("mistakes.title")} />
      <ScreenScroll>
        {mistakes.length === 0 ? (
          <StatusView
            icon="checkmark-done"
            title={t("mistakes.emptyTitle")}
            message={t("mistakes.rule")}
            action={{
              label: t("mistakes.emptyAction"),
              onPress: () => navigation.replace("Questions"),
            }}
          />
        ) : (
          <Text variant="detail" className="text-muted">
            {t("mistakes.rule")}
          </Text>
        )}
        <MistakeSection title={t("mistakes.dueHeading")} mistakes={dueMistakes} />
        <MistakeSection
          title={t("mistakes.tomorrowHeading")}
          mistakes={mistakes.filter((mistake) => !mistake.isDue)}
        />
      </ScreenScroll>
      {batch.length > 0 && (
        <ActionBar>
          <Button
            label={t("mistakes.start", { count: batch.length })}
            onPress={() => navigation.navigate("QuestionSession", { items: batch })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
