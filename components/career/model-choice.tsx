import { ModelConsentCard } from "@/components/language-model/model-consent-card";
import { ReplyOriginLine } from "@/components/language-model/reply-origin-line";
import { useLanguageModel } from "@/hooks/use-language-model";

/** Asks for consent to the chat model, or says where the feedback comes from. */
export function ModelChoice() {
  const { data: status } = useLanguageModel();
  if (!status) return null;
  const isUndecided = status.isAvailable && status.consent === "undecided";
  return isUndecided ? <ModelConsentCard /> : <ReplyOriginLine status={status} />;
}
