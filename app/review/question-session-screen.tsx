import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GlossaryProvider } from "@/components/lesson/glossary-provider";
import { LessonHeader } from "@/components/lesson/lesson-header";
import { SaveFailure } from "@/components/lesson/save-failure";
import { LessonsGate } from "@/components/review/lessons-gate";
import { QuestionPlayer } from "@/components/review/question-player";
import { ReportProblemButton } from "@/components/review/report-problem-button";
import { SessionSummary } from "@/components/review/session-summary";
import { TaskPlayer } from "@/components/tasks/task-player";
import { Screen } from "@/components/ui/screen";
import { useAccountScope } from "@/hooks/data-provider";
import { useSaveQueue } from "@/hooks/use-save-queue";
import { useServices } from "@/hooks/use-services";
import type { ScreenProps } from "@/lib/navigation/routes";
import { type SessionItem, resolveSessionItems } from "@/lib/review/session-items";
import { checkAnswer } from "@/lib/tasks/check-answer";

interface ItemPlayerProps {
  item: SessionItem;
  isLast: boolean;
  onCheck: (isCorrect: boolean) => void;
  onNext: () => void;
}

function ItemPlayer({ item, isLast, onCheck, onNext }: ItemPlayerProps) {
  const { t } = useTranslation("lesson");
  const { generateUuid } = useServices();
  // A new order on every visit, so that the learner cannot remember an option by its letter.
  const [seed] = useState(generateUuid);
  const props = {
    seed,
    nextAction: { label: t(isLast ? "finish" : "continue"), onPress: onNext },
    accessory: <ReportProblemButton itemId={item.id} contentVersion={item.lesson.version} />,
  };
  if (item.kind === "question") {
    return <QuestionPlayer {...props} question={item.question} onCheck={onCheck} />;
  }
  return (
    <TaskPlayer
      {...props}
      task={item.task}
      taskId={item.id}
      onCheck={(answer) => onCheck(checkAnswer(item.task, answer))}
    />
  );
}

function QuestionSession({ items }: { items: SessionItem[] }) {
  const { t } = useTranslation("review");
  const { review } = useAccountScope();
  const { hasFailed, enqueueSave, retrySaves } = useSaveQueue();
  const [itemIndex, setItemIndex] = useState(0);
  const [firstResults, setFirstResults] = useState<Record<string, boolean>>({});
  const item = items[itemIndex];
  const correctCount = Object.values(firstResults).filter(Boolean).length;

  function recordAnswer(itemId: string, isCorrect: boolean): void {
    setFirstResults({ [itemId]: isCorrect, ...firstResults });
    enqueueSave(() => review.recordAnswer(itemId, isCorrect));
  }

  return (
    <Screen>
      <LessonHeader position={Math.min(itemIndex + 1, items.length)} total={items.length} />
      {hasFailed && <SaveFailure onRetry={retrySaves} />}
      {item ? (
        <ItemPlayer
          key={item.id}
          item={item}
          isLast={itemIndex === items.length - 1}
          onCheck={(isCorrect) => recordAnswer(item.id, isCorrect)}
          onNext={() => setItemIndex(itemIndex + 1)}
        />
      ) : (
        <SessionSummary
          title={t("correctOfTotal", { correctCount, total: items.length })}
          message={t("session.missed", { count: items.length - correctCount })}
        />
      )}
    </Screen>
  );
}

export function QuestionSessionScreen({ route }: ScreenProps<"QuestionSession">) {
  return (
    <LessonsGate references={route.params.items} resolveItems={resolveSessionItems}>
      {(items) => (
        <GlossaryProvider>
          <QuestionSession items={items} />
        </GlossaryProvider>
      )}
    </LessonsGate>
  );
}
