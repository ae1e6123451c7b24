import type { ReactNode } from "react";
import { View } from "react-native";

import { LessonLink } from "@/components/career/lesson-link";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Tone, TONE_STYLES } from "@/components/ui/tones";

interface FindingRowProps {
  tone: Tone;
  title: string;
  /** What the icon means, for screen readers. */
  statusLabel: string;
  lessonId: string | null;
  children?: ReactNode;
}

/** A key point of an answer, or a comment on a resume. */
export function FindingRow({ tone, title, statusLabel, lessonId, children }: FindingRowProps) {
  const { icon, color } = TONE_STYLES[tone];
  return (
    <View className="flex-row gap-3 p-3.5">
      <Icon name={tone === "warning" ? "alert-circle" : icon} color={color} size={22} />
      <View className="flex-1 gap-1.5">
        <Text variant="label" aria-label={`${statusLabel}: ${title}`}>
          {title}
        </Text>
        {children}
        {lessonId ? <LessonLink lessonId={lessonId} /> : null}
      </View>
    </View>
  );
}
