import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import type { GameProps } from "@/components/games/game-props";
import { OutcomeBar } from "@/components/games/outcome-bar";
import { RoundPrompt } from "@/components/games/round-prompt";
import { PartButton } from "@/components/tasks/part-button";
import { PartMarker } from "@/components/tasks/part-marker";
import { getPartState } from "@/components/tasks/part-styles";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { answerQuestion, type Quiz } from "@/lib/games/quiz";
import type { GameTerm } from "@/lib/games/terms";
import { playHaptic } from "@/lib/haptics";
import type { Mark } from "@/lib/tasks/marks";

const OPTION_LETTERS = "ABCD";
const SCROLL_MARGIN = 8;

function Question({ game, onChange, onShowResult }: GameProps<Quiz>) {
  const { t } = useTranslation("games");
  const { questions, questionIndex } = game;
  const { term, optionField, options, chosenTermId } = questions[questionIndex]!;
  const [selectedTermId, setSelectedTermId] = useState(chosenTermId);
  const scrollRef = useRef<ScrollView>(null);
  const optionsOffsetRef = useRef(0);
  const isLast = questionIndex === questions.length - 1;
  const isCorrect = chosenTermId === term.id;

  function getMark(option: GameTerm): Mark | undefined {
    if (chosenTermId === null) return undefined;
    if (option.id === term.id) return { status: "correct" };
    const explanation =
      optionField === "term" ? option.clue : t("quiz.describes", { term: option.term });
    return { status: option.id === chosenTermId ? "incorrect" : "neutral", explanation };
  }

  function submitAnswer(termId: string): void {
    if (termId !== term.id) playHaptic("error");
    onChange(answerQuestion(game, termId));
  }

  // The explanations and the result bar can push the chosen option off a small screen.
  function scrollToOption(offset: number): void {
    scrollRef.current?.scrollTo({ y: optionsOffsetRef.current + offset - SCROLL_MARGIN });
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <RoundPrompt
          overline={t(`quiz.overline.${optionField}`, { number: questionIndex + 1 })}
          text={optionField === "term" ? term.clue : t("quiz.meaningPrompt", { term: term.term })}
        />
        <View
          role="radiogroup"
          className="gap-2.5"
          onLayout={(event) => {
            optionsOffsetRef.current = event.nativeEvent.layout.y;
          }}
        >
          {options.map((option, index) => {
            const mark = getMark(option);
            const state = getPartState(mark, option.id === selectedTermId);
            return (
              <PartButton
                key={option.id}
                role="radio"
                aria-checked={option.id === selectedTermId}
                text={option[optionField]}
                state={state}
                mark={mark}
                marker={<PartMarker state={state} symbol={OPTION_LETTERS.charAt(index)} />}
                onLayout={(event) =>
                  option.id === chosenTermId && scrollToOption(event.nativeEvent.layout.y)
                }
                onPress={() => setSelectedTermId(option.id)}
              />
            );
          })}
        </View>
      </ScreenScroll>
      {chosenTermId === null ? (
        <ActionBar>
          <Button
            label={t("quiz.check")}
            disabled={selectedTermId === null}
            onPress={() => submitAnswer(selectedTermId!)}
          />
        </ActionBar>
      ) : (
        <OutcomeBar
          tone={isCorrect ? "success" : "error"}
          title={t(isCorrect ? "quiz.correct" : "quiz.wrong")}
          message={`**${term.term}:** ${term.definition}`}
          isLast={isLast}
          onContinue={
            isLast ? onShowResult : () => onChange({ ...game, questionIndex: questionIndex + 1 })
          }
        />
      )}
    </>
  );
}

export function QuizBoard(props: GameProps<Quiz>) {
  return <Question key={props.game.questionIndex} {...props} />;
}
