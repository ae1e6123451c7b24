import { View } from "react-native";

import { PartButton } from "@/components/tasks/part-button";
import { PartMarker } from "@/components/tasks/part-marker";
import { getPartState } from "@/components/tasks/part-styles";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { shuffleItems } from "@/lib/tasks/shuffle";

const OPTION_LETTERS = "ABCDEF";

export function ChoiceInput({
  task,
  seed,
  answer,
  marks,
  isReadOnly,
  onChange,
  onPartLayout,
}: TaskInputProps<"single" | "multi">) {
  const isMulti = task.type === "multi";

  function selectOption(optionId: string): void {
    if (!isMulti) onChange([optionId]);
    else if (answer.includes(optionId)) onChange(answer.filter((id) => id !== optionId));
    else onChange([...answer, optionId]);
  }

  return (
    <View role={isMulti ? "group" : "radiogroup"} className="gap-2.5">
      {shuffleItems(task.options, seed).map((option, index) => {
        const isSelected = answer.includes(option.id);
        const mark = marks.get(option.id);
        const state = getPartState(mark, isSelected);
        return (
          <PartButton
            key={option.id}
            role={isMulti ? "checkbox" : "radio"}
            aria-checked={isSelected}
            text={option.text}
            state={state}
            mark={mark}
            marker={
              <PartMarker state={state} symbol={OPTION_LETTERS.charAt(index)} isSquare={isMulti} />
            }
            onLayout={(event) => onPartLayout?.(option.id, event.nativeEvent.layout.y)}
            disabled={isReadOnly}
            onPress={() => selectOption(option.id)}
          />
        );
      })}
    </View>
  );
}
