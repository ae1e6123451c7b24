import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useSession } from "@/hooks/use-session";

/** Explains a sign-out that the learner did not ask for on this device. */
export function SessionEndNotice() {
  const { t } = useTranslation("accounts");
  const { endReason } = useSession();
  if (endReason === null || endReason === "signedOut") return null;
  return <Notice message={t(`sessionEnd.${endReason}`)} />;
}
