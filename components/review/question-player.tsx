import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import Animated from "react-native-reanimated";

import { AskHelperButton } from "@/components/helper/ask-helper-button";
import { TaskHelper } from "@/components/helper/task-helper";
import { ResultBar } from "@/components/review/result-bar";
import { TaskInput } from "@/components/tasks/task-input";
import { TaskPrompt } from "@/components/tasks/task-prompt";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useShake } from "@/hooks/use-shake";
import type { Question } from "@/lib/content/types";
import { playHaptic } from "@/lib/haptics";
import { convertQuestionToTask } from "@/lib/review/session-items";
import { checkAnswer } from "@/lib/tasks/check-answer";
import { markEveryOption } from "@/lib/tasks/marks";
import type { Answer } from "@/lib/tasks/types";

const SCROLL_MARGIN = 16;

interface QuestionPlayerProps {
  question: Question;
  seed: string;
  nextAction: ButtonProps;
  /** Icon buttons, shown above the prompt. */
  accessory?: ReactNode;
  onCheck: (isCorrect: boolean) => void;
}

/** One test question, which takes a single answer. Give each question its own `key`. */
export function QuestionPlayer({
  question,
  seed,
  nextAction,
  accessory,
  onCheck,
}: QuestionPlayerProps) {
  const { t } = useTranslation("tasks");
  const { shakeStyle, startShake } = useShake();
  const [answer, setAnswer] = useState<Answer>([]);
  const [isChecked, setIsChecked] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const inputOffsetRef = useRef(0);
  const optionOffsetsRef = useRef(new Map<string, number>());
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  const task = convertQuestionToTask(question);
  const isCorrect = checkAnswer(task, answer);
  const correctOption = question.options.find((option) => option.correct);

  function submitAnswer(): void {
    setIsChecked(true);
    playHaptic(isCorrect ? "success" : "error");
    if (!isCorrect) startShake();
    onCheck(isCorrect);
  }

  // The explanations make the options taller, which can push the chosen one off the screen.
  function scrollToChosenOption(): void {
    if (!isChecked) return;
    const optionOffset = optionOffsetsRef.current.get(answer[0] ?? "") ?? 0;
    scrollRef.current?.scrollTo({ y: inputOffsetRef.current + optionOffset - SCROLL_MARGIN });
  }

  const mainAction = isChecked
    ? nextAction
    : { label: t("check"), disabled: answer.length === 0, onPress: submitAnswer };
  const actions = (
    <View className="flex-row gap-2.5">
      <AskHelperButton onPress={() => setIsHelperOpen(true)} />
      <Button className="flex-1 px-2" {...mainAction} />
    </View>
  );
  const attempt = isChecked ? { answer, isCorrect } : null;

  return (
    <>
      <ScreenScroll
        ref={scrollRef}
        onContentSizeChange={scrollToChosenOption}
        className="gap-3.5 pt-4"
      >
        <TaskPrompt task={task} accessory={accessory} />
        <Animated.View
          style={shakeStyle}
          onLayout={(event) => {
            inputOffsetRef.current = event.nativeEvent.layout.y;
          }}
        >
          <TaskInput
            task={task}
            seed={seed}
            answer={answer}
            marks={isChecked ? markEveryOption(task, answer) : new Map()}
            isReadOnly={isChecked}
            onChange={setAnswer}
            onPartLayout={(optionId, offset) => {
              optionOffsetsRef.current.set(optionId, offset);
              scrollToChosenOption();
            }}
            onSubmit={submitAnswer}
          />
        </Animated.View>
      </ScreenScroll>
      {isChecked ? (
        <ResultBar
          tone={isCorrect ? "success" : "error"}
          title={t(isCorrect ? "result.correct" : "result.incorrect")}
          message={isCorrect ? undefined : t("result.answer", { text: correctOption?.text })}
        >
          {actions}
        </ResultBar>
      ) : (
        <ActionBar>{actions}</ActionBar>
      )}
      <TaskHelper
        topic={{ taskId: question.id, attempt, shownHintCount: 0 }}
        isOpen={isHelperOpen}
        onClose={() => setIsHelperOpen(false)}
      />
    </>
  );
}
