import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { useAccountScope } from "@/hooks/data-provider";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePolledValue } from "@/hooks/use-polled-value";
import type { Exam } from "@/lib/exams/types";
import { formatDuration } from "@/lib/time/format-duration";

const WARNING_SECONDS = 5 * 60;

export function Countdown({ exam }: { exam: Exam }) {
  const { t } = useTranslation("exams");
  const { exams } = useAccountScope();
  const remainingSeconds = usePolledValue(() => exams.getRemainingSeconds(exam));
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const label = t("minutesLeft", { count: Math.ceil(remainingSeconds / 60) });
  useAnnouncement(isEnding ? label : undefined);
  return (
    // The minimum width keeps the title still while digits of different widths go by.
    <View accessible role="timer" aria-label={label} className="min-w-[76px] items-end">
      <Badge
        icon={isEnding ? "alarm" : "timer-outline"}
        tone={isEnding ? "error" : "info"}
        label={formatDuration(remainingSeconds)}
      />
    </View>
  );
}
