import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Tone } from "@/components/ui/tones";
import type { Checkout } from "@/hooks/use-checkout";

type Outcome = NonNullable<Checkout["outcome"]>;

const OUTCOME_TONES: Record<Outcome["status"], Tone> = {
  accepted: "success",
  cancelled: "info",
  pending: "info",
  nothingToRestore: "info",
  undelivered: "warning",
  otherAccount: "warning",
  storeUnreachable: "warning",
  failed: "error",
  rejected: "error",
};

export function CheckoutNotice({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation("paywall");
  return (
    <Notice
      tone={OUTCOME_TONES[outcome.status]}
      title={t(`outcomes.${outcome.status}.title`)}
      message={
        outcome.status === "failed" ? outcome.message : t(`outcomes.${outcome.status}.message`)
      }
    />
  );
}
