import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { PartButton } from "@/components/tasks/part-button";
import { PartMarker } from "@/components/tasks/part-marker";
import { getPartState } from "@/components/tasks/part-styles";
import type { TaskInputProps } from "@/components/tasks/task-input-props";
import { DURATION_MS } from "@/constants/durations";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { arrangeOrderItems, BLANK, replaceElement } from "@/lib/tasks/draft-answer";
import { scrambleItems } from "@/lib/tasks/shuffle";
import type { OrderItem } from "@/lib/tasks/types";

const MOVE_TRANSITION = LinearTransition.duration(DURATION_MS.normal);

/** A tap moves an item to the first free position. A second tap frees that position. */
export function OrderInput({
  task,
  seed,
  answer,
  marks,
  isReadOnly,
  onChange,
  onPartLayout,
}: TaskInputProps<"order">) {
  const { t } = useTranslation("tasks");
  const [previousIds, setPreviousIds] = useState(() =>
    scrambleItems(task.items, seed).map((item) => item.id),
  );
  const rows = arrangeOrderItems(answer, previousIds).flatMap((id) =>
    task.items.filter((item) => item.id === id),
  );

  function describePosition(index: number): string {
    if (index < 0) return t("order.unplaced");
    return t("order.position", { position: index + 1, total: answer.length });
  }

  function toggleItem({ id, text }: OrderItem): void {
    const nextAnswer = answer.includes(id)
      ? replaceElement(answer, answer.indexOf(id), BLANK)
      : replaceElement(answer, answer.indexOf(BLANK), id);
    setPreviousIds(arrangeOrderItems(nextAnswer, previousIds));
    onChange(nextAnswer);
    AccessibilityInfo.announceForAccessibility(
      `${stripMarkdown(text)}, ${describePosition(nextAnswer.indexOf(id))}`,
    );
  }

  return (
    <View className="gap-2.5">
      {rows.map((item) => {
        const index = answer.indexOf(item.id);
        const isPlaced = index >= 0;
        const mark = marks.get(item.id);
        const state = getPartState(mark, isPlaced);
        return (
          <Animated.View
            key={item.id}
            onLayout={(event) => onPartLayout?.(item.id, event.nativeEvent.layout.y)}
            layout={isReadOnly ? undefined : MOVE_TRANSITION}
          >
            <PartButton
              text={item.text}
              state={state}
              mark={mark}
              marker={<PartMarker state={state} symbol={isPlaced ? String(index + 1) : ""} />}
              valueLabel={describePosition(index)}
              accessibilityHint={t(isPlaced ? "order.removeHint" : "order.placeHint")}
              disabled={isReadOnly}
              onPress={() => toggleItem(item)}
            />
          </Animated.View>
        );
      })}
    </View>
  );
}
