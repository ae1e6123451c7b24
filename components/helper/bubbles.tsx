import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-card rounded-br-md bg-primary px-3.5 py-2">
      <Text className="text-white">{text}</Text>
    </View>
  );
}

export function ReplyBubble({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View
      className={mergeClasses(
        "max-w-[94%] self-start rounded-card rounded-bl-md border border-border bg-surface px-3.5 py-3",
        className,
      )}
    >
      {children}
    </View>
  );
}
