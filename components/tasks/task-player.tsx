import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";

import type { HelperTopic } from "@/components/helper/helper-chat";
import { TaskHelper } from "@/components/helper/task-helper";
import { HintCard } from "@/components/tasks/hint-card";
import { TaskActions } from "@/components/tasks/task-actions";
import { TaskInput } from "@/components/tasks/task-input";
import { TaskPrompt } from "@/components/tasks/task-prompt";
import type { ButtonProps } from "@/components/ui/button";
import { useShake } from "@/hooks/use-shake";
import { useStickyActions } from "@/hooks/use-sticky-actions";
import { useTaskAttempt } from "@/hooks/use-task-attempt";
import { playHaptic } from "@/lib/haptics";
import { isAnswerComplete } from "@/lib/tasks/draft-answer";
import { filterMarks } from "@/lib/tasks/marks";
import type { Answer, Task } from "@/lib/tasks/types";

const MARGIN = 16;

interface TaskPlayerProps {
  task: Task;
  /** The ID of a lesson's task. Without it, as in a timed drill, there is no helper. */
  taskId?: string;
  seed: string;
  /** Offered after a correct answer or the solution. */
  nextAction: ButtonProps;
  /** Icon buttons, shown after the task's type. */
  accessory?: ReactNode;
  /** Called for every try. The feedback does not wait for it. */
  onCheck: (answer: Answer) => void;
}

/** One task with its hint, helper, checking and feedback. Give each task its own `key`. */
export function TaskPlayer({
  task,
  taskId,
  seed,
  nextAction,
  accessory,
  onCheck,
}: TaskPlayerProps) {
  const attempt = useTaskAttempt(task);
  const { shakeStyle, startShake } = useShake();
  const { heightAboveKeyboard, stickyViewProps } = useStickyActions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const inputOffsetRef = useRef(0);
  const partOffsetsRef = useRef(new Map<string, number>());
  const [isHintVisible, setIsHintVisible] = useState(false);
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  const [lastAttempt, setLastAttempt] = useState<HelperTopic["attempt"]>(null);
  const [shownHintCount, setShownHintCount] = useState(0);
  const isAnswering = attempt.phase === "answering";
  const [firstHint = ""] = task.hints;

  // The feedback panel shrinks the viewport, which can hide the first error or the solution.
  useEffect(() => {
    if (isAnswering) return;
    const status = attempt.phase === "incorrect" ? "incorrect" : "correct";
    const partOffsets = [...filterMarks(attempt.marks, status).keys()].map(
      (partId) => partOffsetsRef.current.get(partId) ?? 0,
    );
    const offset = partOffsets.length > 0 ? Math.min(...partOffsets) : 0;
    scrollRef.current?.scrollTo({ y: inputOffsetRef.current + offset - MARGIN });
  }, [isAnswering, attempt.phase, attempt.marks, heightAboveKeyboard]);

  function submitAnswer(): void {
    if (!isAnswering || !isAnswerComplete(attempt.answer)) return;
    Keyboard.dismiss();
    const isCorrect = attempt.submitAnswer();
    playHaptic(isCorrect ? "success" : "error");
    if (!isCorrect) startShake();
    setIsHintVisible(false);
    // The feedback on a wrong answer shows the first hint, except on an order task.
    if (!isCorrect && task.type !== "order") setShownHintCount(1);
    setLastAttempt({ answer: attempt.answer, isCorrect });
    onCheck(attempt.answer);
  }

  function showHint(): void {
    Keyboard.dismiss();
    setIsHintVisible(true);
    setShownHintCount(1);
    scrollRef.current?.scrollToEnd();
  }

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={heightAboveKeyboard + MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="w-full max-w-readable gap-3.5 self-center p-4">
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
              answer={attempt.answer}
              marks={attempt.marks}
              isReadOnly={!isAnswering}
              onChange={attempt.setAnswer}
              onPartLayout={(partId, offset) => partOffsetsRef.current.set(partId, offset)}
              onSubmit={submitAnswer}
            />
          </Animated.View>
          {isHintVisible && (
            <View onLayout={() => scrollRef.current?.scrollToEnd()}>
              <HintCard hint={firstHint} />
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView {...stickyViewProps}>
        <TaskActions
          task={task}
          attempt={attempt}
          nextAction={nextAction}
          onHint={showHint}
          onAskHelper={taskId ? () => setIsHelperOpen(true) : undefined}
          onCheck={submitAnswer}
        />
      </KeyboardStickyView>
      {taskId ? (
        <TaskHelper
          topic={{ taskId, attempt: lastAttempt, shownHintCount }}
          isOpen={isHelperOpen}
          onClose={() => setIsHelperOpen(false)}
        />
      ) : null}
    </View>
  );
}
