import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { SheetTextField } from "@/components/ui/sheet-text-field";
import { useNoteActions } from "@/hooks/use-notes";
import { describeError } from "@/lib/api/describe-error";
import type { NoteDraft } from "@/lib/notes/note-actions";
import { MAX_NOTE_LENGTH } from "@/lib/notes/notes";
import { countCodePoints } from "@/lib/text/count-code-points";
import { joinDetails } from "@/lib/text/join-details";

interface NoteFieldProps {
  draft: NoteDraft;
  label: string;
  /** Text whose last save failed. */
  unsavedText: string | undefined;
  onChangeUnsavedText: (text: string | undefined) => void;
}

function NoteField({ draft, label, unsavedText, onChangeUnsavedText }: NoteFieldProps) {
  const { t } = useTranslation(["notes", "common", "errors"]);
  const actions = useNoteActions();
  const [initialText] = useState(unsavedText ?? draft.text);
  const [text, setText] = useState(initialText);
  const [hasSaved, setHasSaved] = useState(false);
  const save = useMutation({
    mutationFn: (value: string) => actions.saveDraft(draft, value),
    onSettled: (_, error, value) => {
      setHasSaved(!error);
      onChangeUnsavedText(error ? value : undefined);
    },
  });
  const length = countCodePoints(text);
  const limits = { length, limit: MAX_NOTE_LENGTH };
  const status = hasSaved && length > 0 ? t("sheet.saved") : t("sheet.autosave");

  function changeText(value: string): void {
    setText(value);
    save.mutate(value);
  }

  return (
    <View className="gap-2.5">
      <SheetTextField
        multiline
        autoFocus={draft.text === ""}
        label={label}
        placeholder={t("sheet.placeholder")}
        defaultValue={initialText}
        style={{ minHeight: 160, maxHeight: 220 }}
        hint={joinDetails(unsavedText === undefined && status, t("sheet.length", limits))}
        error={length > MAX_NOTE_LENGTH ? t("sheet.tooLong", limits) : undefined}
        onChangeText={changeText}
      />
      {unsavedText !== undefined && (
        <Notice
          tone="error"
          title={t("sheet.notSaved")}
          message={save.error ? describeError(save.error) : t("errors:storage_failed")}
        >
          <Button
            variant="secondary"
            size="compact"
            label={t("common:retry")}
            onPress={() => save.mutate(text)}
          />
        </Notice>
      )}
    </View>
  );
}

interface NoteSheetProps {
  /** A step has several notes only after two devices wrote on it at the same time. */
  drafts: NoteDraft[];
  /** Names the step. */
  label: string;
  onClose: () => void;
}

export function NoteSheet({ drafts, label, onClose }: NoteSheetProps) {
  const { t } = useTranslation("notes");
  const [unsavedTexts, setUnsavedTexts] = useState<Record<string, string | undefined>>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsavedText = Object.values(unsavedTexts).some((text) => text !== undefined);

  if (isConfirming) {
    return (
      <ConfirmDialog
        isOpen
        title={t("discard.title")}
        message={t("discard.message")}
        confirmation={{ variant: "destructive", label: t("discard.confirm"), onPress: onClose }}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet
      title={t("sheet.title", { count: drafts.length })}
      onClose={() => (hasUnsavedText ? setIsConfirming(true) : onClose())}
    >
      {drafts.map((draft) => (
        <NoteField
          key={draft.id}
          draft={draft}
          label={label}
          unsavedText={unsavedTexts[draft.id]}
          onChangeUnsavedText={(text) =>
            setUnsavedTexts((texts) => ({ ...texts, [draft.id]: text }))
          }
        />
      ))}
    </Sheet>
  );
}
