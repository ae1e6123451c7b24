import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { PartButton } from "@/components/tasks/part-button";
import { PartMarker } from "@/components/tasks/part-marker";
import { getPartState } from "@/components/tasks/part-styles";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { Icon } from "@/components/ui/icon";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { BLANK, replaceElement } from "@/lib/tasks/draft-answer";
import { scrambleItems } from "@/lib/tasks/shuffle";
import type { Pair } from "@/lib/tasks/types";
import { mergeClasses } from "@/lib/theme/merge-classes";

/** One left side at a time unfolds the unused right sides. Tapping a matched one frees it. */
export function MatchInput({
  task,
  seed,
  answer,
  marks,
  isReadOnly,
  onChange,
  onPartLayout,
}: TaskInputProps<"match">) {
  const { t } = useTranslation("tasks");
  const [tappedIndex, setTappedIndex] = useState(0);
  const activeIndex = answer[tappedIndex] === BLANK ? tappedIndex : answer.indexOf(BLANK);
  const choices = scrambleItems(task.pairs, seed).filter(({ id }) => !answer.includes(id));

  function describeMatch(index: number, choice: Pair | undefined): string {
    const position = { position: index + 1, total: answer.length };
    if (!choice) return t("match.unmatched", position);
    return t("match.matched", { ...position, right: stripMarkdown(choice.right) });
  }

  function setMatch(index: number, pair: Pair, choice: Pair | undefined): void {
    setTappedIndex(index);
    onChange(replaceElement(answer, index, choice?.id ?? BLANK));
    AccessibilityInfo.announceForAccessibility(
      `${stripMarkdown(pair.left)}, ${describeMatch(index, choice)}`,
    );
  }

  return (
    <View className="gap-2.5">
      {task.pairs.map((pair, index) => {
        const chosen = task.pairs.find(({ id }) => id === answer[index]);
        const isActive = index === activeIndex && !isReadOnly;
        const mark = marks.get(pair.id);
        const state = getPartState(mark, isActive);
        const markerState = getPartState(mark, isActive || chosen !== undefined);
        return (
          <View
            key={pair.id}
            onLayout={(event) => onPartLayout?.(pair.id, event.nativeEvent.layout.y)}
            className="gap-2"
          >
            <PartButton
              text={pair.left}
              state={state}
              mark={mark}
              marker={<PartMarker state={markerState} symbol={String(index + 1)} />}
              valueLabel={describeMatch(index, chosen)}
              aria-expanded={isActive}
              disabled={isReadOnly}
              onPress={() => setMatch(index, pair, undefined)}
            >
              {chosen && <ChosenSide text={chosen.right} isMarked={mark !== undefined} />}
            </PartButton>
            {isActive && (
              <View className="mb-1.5 ml-6 gap-2 border-l-2 border-link/30 pl-3.5">
                {choices.map((choice) => (
                  <PartButton
                    key={choice.id}
                    text={choice.right}
                    state="idle"
                    marker={null}
                    accessibilityHint={t("match.chooseHint", { left: stripMarkdown(pair.left) })}
                    className="min-h-11 bg-background px-3.5 py-2"
                    onPress={() => setMatch(index, pair, choice)}
                  />
                ))}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

function ChosenSide({ text, isMarked }: { text: string; isMarked: boolean }) {
  return (
    <View className="flex-row gap-1.5">
      <Icon name="return-down-forward" size={18} color={isMarked ? "foreground" : "link"} />
      <InlineMarkdown variant="label" className={mergeClasses("flex-1", !isMarked && "text-link")}>
        {text}
      </InlineMarkdown>
    </View>
  );
}
