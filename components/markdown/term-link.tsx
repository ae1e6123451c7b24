import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { useTheme } from "@/hooks/use-theme";

/** Opens the definition of a term. Without a provider, a term is plain text. */
export const OpenTermContext = createContext<((termId: string) => void) | null>(null);

export function TermLink({ termId, children }: { termId: string; children: ReactNode }) {
  const { t } = useTranslation("lesson");
  const { colors } = useTheme();
  const openTerm = use(OpenTermContext);
  if (!openTerm) return children;
  return (
    <Text
      role="link"
      accessibilityHint={t("glossary.openHint")}
      onPress={() => openTerm(termId)}
      className="font-semibold underline"
      style={{ textDecorationStyle: "dotted", textDecorationColor: colors.link }}
    >
      {children}
    </Text>
  );
}
