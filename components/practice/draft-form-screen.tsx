import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "@/components/errors/failure-notice";
import { DeleteButton } from "@/components/practice/delete-button";
import { Button, type ButtonProps } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";

interface DraftFormScreenProps {
  title: string;
  form: { formState: { errors: FieldErrors }; saveError: Error | null; removeDraft: () => void };
  submitError: Error | null;
  /** The field that takes no focus, so that its error may be scrolled out of view. */
  choiceName: string;
  submission: ButtonProps;
  children: ReactNode;
}

/** A form that can be closed without a question, because its draft is stored. */
export function DraftFormScreen(props: DraftFormScreenProps) {
  const { title, form, submitError, choiceName, submission, children } = props;
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const fieldErrors = form.formState.errors;
  const choiceError = Object.keys(fieldErrors).length === 1 && fieldErrors[choiceName]?.message;

  function discardDraft(): void {
    form.removeDraft();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={title}
          dismissal="close"
          trailing={<DeleteButton subject="draft" onDelete={discardDraft} />}
        />
      }
      actions={
        <>
          <FailureNotice error={form.saveError ?? submitError} offlineMessage={t("draftKept")} />
          {typeof choiceError === "string" && <Notice tone="error" message={choiceError} />}
          <Button {...submission} />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
