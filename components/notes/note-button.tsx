import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NoteSheet } from "@/components/notes/note-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useNoteActions, useStepNotes } from "@/hooks/use-notes";
import type { NoteDraft } from "@/lib/notes/note-actions";
import type { StepReference } from "@/lib/notes/notes";

/** Opens a step's note. The icon is filled once the step has one. */
export function NoteButton({ stepTitle, ...step }: StepReference & { stepTitle: string }) {
  const { t } = useTranslation("notes");
  const actions = useNoteActions();
  const notes = useStepNotes(step.stepId);
  const [drafts, setDrafts] = useState<NoteDraft[]>();
  const hasNote = notes.length > 0;
  return (
    <>
      <IconButton
        icon={hasNote ? "document-text" : "create-outline"}
        color={hasNote ? "link" : "muted"}
        label={t(hasNote ? "edit" : "add")}
        onPress={() =>
          setDrafts(hasNote ? notes.map(actions.openDraft) : [actions.createDraft(step)])
        }
      />
      {drafts && (
        <NoteSheet drafts={drafts} label={stepTitle} onClose={() => setDrafts(undefined)} />
      )}
    </>
  );
}
