import { useTranslation } from "react-i18next";

import { ResultBar, type ResultBarProps } from "@/components/review/result-bar";
import { Button } from "@/components/ui/button";

interface OutcomeBarProps extends Omit<ResultBarProps, "children"> {
  /** Whether the button leads to the result instead of the next round. */
  isLast: boolean;
  onContinue: () => void;
}

/** Ends a round or a game. */
export function OutcomeBar({ isLast, onContinue, ...result }: OutcomeBarProps) {
  const { t } = useTranslation("games");
  return (
    <ResultBar {...result}>
      <Button label={t(isLast ? "showResult" : "next")} onPress={onContinue} />
    </ResultBar>
  );
}
