import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AskHelperButton } from "@/components/helper/ask-helper-button";
import { TaskHelper } from "@/components/helper/task-helper";
import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { AnsweredItemView } from "@/components/review/answered-item-view";
import { type GridCell, QuestionGrid } from "@/components/review/question-grid";
import { QuestionNavigation } from "@/components/review/question-navigation";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ScreenProps } from "@/lib/navigation/routes";
import { type AnsweredItem, getAnswerStatus } from "@/lib/review/answered-item";

function buildGridCell(item: AnsweredItem): GridCell {
  return { status: getAnswerStatus(item), isFlagged: item.isFlagged };
}

/** The answers of a finished exam or drill round, one at a time. */
export function AnswerReviewScreen({ navigation, route }: ScreenProps<"AnswerReview">) {
  const { t } = useTranslation("review");
  const { items } = route.params;
  const [index, setIndex] = useState(0);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  const item = items[index];
  if (!item) throw new Error(`index must be below ${items.length}, got ${index}`);
  const { taskId, itemId, contentVersion, answer } = item;
  const status = getAnswerStatus(item);
  const attempt = status === "unanswered" ? null : { answer, isCorrect: status === "correct" };
  const title = t("position", { position: index + 1, total: items.length });
  useAnnouncement(`${title}. ${t(`grid.${status}`)}`);

  function selectQuestion(selectedIndex: number): void {
    setIndex(selectedIndex);
    setIsGridOpen(false);
  }

  return (
    <GlossaryProvider>
      <Screen>
        <ScreenHeader
          title={title}
          trailing={
            <ReportProblemButton key={itemId} itemId={itemId} contentVersion={contentVersion} />
          }
        />
        <AnsweredItemView item={item} />
        <QuestionNavigation
          index={index}
          questionCount={items.length}
          finalAction={{ label: t("done"), onPress: () => navigation.goBack() }}
          onNavigate={setIndex}
          onOpenGrid={() => setIsGridOpen(true)}
        >
          <AskHelperButton isAbbreviated onPress={() => setIsHelperOpen(true)} />
        </QuestionNavigation>
        {isGridOpen && (
          <Sheet title={t("grid.title")} onClose={() => setIsGridOpen(false)}>
            <QuestionGrid cells={items.map(buildGridCell)} onSelect={selectQuestion} />
          </Sheet>
        )}
        <TaskHelper
          key={taskId}
          topic={{ taskId, attempt, shownHintCount: 0 }}
          isOpen={isHelperOpen}
          onClose={() => setIsHelperOpen(false)}
        />
      </Screen>
    </GlossaryProvider>
  );
}
