import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { usePolledValue } from "@/hooks/use-polled-value";
import { useServices } from "@/hooks/use-services";

/** The time until local midnight, for a gradient surface. */
export function PuzzleCountdown() {
  const { t } = useTranslation("games");
  const { clock } = useServices();
  const minuteCount = usePolledValue(() => {
    const now = dayjs(clock.getTime());
    return now.endOf("day").diff(now, "minute") + 1;
  });
  const hours = Math.floor(minuteCount / 60);
  return (
    <Text variant="caption" className="text-hero-muted">
      {t(hours > 0 ? "countdown.hours" : "countdown.minutes", { hours, minutes: minuteCount % 60 })}
    </Text>
  );
}
