import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { OpenTermContext } from "@/components/markdown/term-link";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { useGlossary } from "@/hooks/use-glossary";

/** Shows the definition of a glossary term that is tapped anywhere in `children`. */
export function GlossaryProvider({ children }: { children: ReactNode }) {
  const [termId, setTermId] = useState<string>();
  return (
    <OpenTermContext value={setTermId}>
      {children}
      {termId ? <TermSheet termId={termId} onClose={() => setTermId(undefined)} /> : null}
    </OpenTermContext>
  );
}

function TermSheet({ termId, onClose }: { termId: string; onClose: () => void }) {
  const { t } = useTranslation("lesson");
  const glossary = useGlossary();
  const entry =
    glossary.status === "ready" ? glossary.terms.find(({ id }) => id === termId) : undefined;
  return (
    <Sheet title={entry?.term ?? t("glossary.title")} onClose={onClose}>
      {glossary.status === "loading" ? (
        <Skeleton heights={[50]} />
      ) : (
        <InlineMarkdown>{entry?.definition ?? t("glossary.unavailable")}</InlineMarkdown>
      )}
    </Sheet>
  );
}
