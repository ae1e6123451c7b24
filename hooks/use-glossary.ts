import { type DocumentNotReady, useContentDocument } from "@/hooks/use-content-document";
import type { GlossaryTerm } from "@/lib/content/types";

export type GlossaryResult = DocumentNotReady | { status: "ready"; terms: GlossaryTerm[] };

export function useGlossary(): GlossaryResult {
  const result = useContentDocument("glossary", "glossary");
  return result.status === "ready" ? { status: "ready", terms: result.document.terms } : result;
}
