import type { ContentDocument, DocumentKind, DocumentOfKind } from "@/lib/content/types";

/** The kinds that this version of the app downloads, each with the images that it refers to. */
const IMAGE_PATH_GETTERS: {
  [Kind in DocumentKind]: (document: DocumentOfKind<Kind>) => string[];
} = {
  lesson: (lesson) => lesson.steps.flatMap((step) => (step.kind === "image" ? step.image.path : [])),
  glossary: () => [],
  drillSet: () => [],
  cheatSheetSet: () => [],
  scenario: () => [],
};

export function isDocumentKind(kind: string): kind is DocumentKind {
  return kind in IMAGE_PATH_GETTERS;
}

export function getImagePaths(document: ContentDocument): string[] {
  const getPaths = IMAGE_PATH_GETTERS[document.kind] as (document: ContentDocument) => string[];
  return getPaths(document);
}

export function getDocumentKey({ kind, id }: { kind: DocumentKind; id: string }): string {
  return `document/${kind}/${id}`;
}
