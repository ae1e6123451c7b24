import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/errors/failure-notice";
import { HintCard } from "@/components/tasks/hint-card";
import { Button } from "@/components/ui/button";
import { useHints } from "@/hooks/use-hints";

export function ScenarioHints({ scenarioId }: { scenarioId: string }) {
  const { t } = useTranslation("practice");
  const { hints, revealHint } = useHints(scenarioId);
  return (
    <>
      {hints?.revealed.map((hint) => (
        <HintCard key={hint} hint={hint} />
      ))}
      <FailureNotice error={revealHint.error} />
      {hints?.remainingCount !== 0 && (
        <Button
          variant="secondary"
          size="compact"
          icon="bulb-outline"
          label={t(hints?.revealed.length ? "hints.another" : "hints.first")}
          isLoading={revealHint.isPending}
          onPress={() => revealHint.mutate()}
        />
      )}
    </>
  );
}
