import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/errors/error-view";
import { PlusGate } from "@/components/paywall/plus-gate";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Skeleton } from "@/components/ui/skeleton";
import { useContentDocument } from "@/hooks/use-content-document";
import type { DocumentOfKind } from "@/lib/content/types";

const DOCUMENT_IDS = { drillSet: "drills", cheatSheetSet: "cheat-sheets" };

interface PlusDocumentGateProps<Kind extends keyof typeof DOCUMENT_IDS> {
  title: string;
  kind: Kind;
  children: (document: DocumentOfKind<Kind>) => ReactNode;
}

/** Renders `children` with the document, or the locked, loading or error screen in their place. */
export function PlusDocumentGate<Kind extends keyof typeof DOCUMENT_IDS>({
  title,
  kind,
  children,
}: PlusDocumentGateProps<Kind>) {
  const { t } = useTranslation("review");
  const result = useContentDocument(kind, DOCUMENT_IDS[kind]);
  return (
    <PlusGate title={title}>
      {result.status === "ready" ? (
        children(result.document)
      ) : (
        <Screen>
          <ScreenHeader title={title} />
          <ScreenScroll>
            {result.status === "unavailable" ? (
              <ErrorView title={t("loadFailed")} error={result.error} onRetry={result.retry} />
            ) : (
              <Skeleton heights={[72, 72, 72, 72]} />
            )}
          </ScreenScroll>
        </Screen>
      )}
    </PlusGate>
  );
}
