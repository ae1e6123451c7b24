import { useNavigation } from "@react-navigation/native";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { CatalogGate } from "@/components/course/catalog-gate";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { usePlan } from "@/hooks/use-plan";
import { useAllLessonProgress } from "@/hooks/use-progress";
import type { Course, LessonSummary, Module } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";

interface LessonChoice {
  describeLesson: (lesson: LessonSummary) => { subtitle: string; fraction: number };
  /** Called for an unlocked lesson. A locked one opens the paywall. */
  onSelect: (lesson: LessonSummary) => void;
}

function LessonChoiceRow({
  lesson,
  describeLesson,
  onSelect,
}: LessonChoice & { lesson: LessonSummary }) {
  const { t } = useTranslation("course");
  const navigation = useNavigation();
  const isLocked = !isPlanSufficient(usePlan(), lesson.requiredPlan);
  const { subtitle, fraction } = describeLesson(lesson);
  return (
    <Row
      title={lesson.topic}
      subtitle={subtitle}
      statusLabel={isLocked ? t("status.locked") : undefined}
      leading={
        <ProgressRing fraction={fraction}>
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="font-bold text-foreground">
            {lesson.order}
          </Text>
        </ProgressRing>
      }
      trailing={isLocked ? <Icon name="lock-closed" size={18} color="muted" /> : undefined}
      onPress={() =>
        isLocked
          ? navigation.navigate("Paywall", {
              feature: { title: lesson.title, requiredPlan: lesson.requiredPlan },
            })
          : onSelect(lesson)
      }
    />
  );
}

function ModuleGroup({
  course,
  module,
  ...choice
}: LessonChoice & { course: Course; module: Module }) {
  const { t } = useTranslation("course");
  const progress = useAllLessonProgress();
  const isFirstModule = course.order === 1 && module === course.modules[0];
  const [isExpanded, setIsExpanded] = useState(
    isFirstModule || module.lessons.some(({ id }) => id in progress),
  );
  return (
    <RowGroup>
      <Row
        title={module.title}
        subtitle={t("lessonCount", { count: module.lessons.length })}
        leading={<IconTile icon={course.icon as IconName} color={course.color} size={40} />}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="muted" />
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        module.lessons.map((lesson) => (
          <LessonChoiceRow key={lesson.id} lesson={lesson} {...choice} />
        ))}
    </RowGroup>
  );
}

/** A screen of every lesson by course and module. Modules that the learner has started are expanded. */
export function LessonPicker({ title, ...choice }: LessonChoice & { title: string }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll className="gap-3">
        <CatalogGate>
          {({ courses }) =>
            courses.map((course) => (
              <Fragment key={course.id}>
                <SectionHeader title={course.title} />
                {course.modules.map((module) => (
                  <ModuleGroup key={module.id} course={course} module={module} {...choice} />
                ))}
              </Fragment>
            ))
          }
        </CatalogGate>
      </ScreenScroll>
    </Screen>
  );
}
