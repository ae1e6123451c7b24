import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import { playHaptic } from "@/lib/haptics";

const CONFIRMATION_DURATION_MS = 2000;

/** `isCopied` is true for a moment after each copy. */
export function useCopyText() {
  const { t } = useTranslation("sandbox");
  const { reportError } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t("copied") : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(text: string): void {
    playHaptic("select");
    setStringAsync(text).then(setIsCopied, reportError);
  }

  return { isCopied, copyText };
}
