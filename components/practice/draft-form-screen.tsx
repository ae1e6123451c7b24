import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/practice/delete-button";
import { FailureNotice } from "@/components/practice/failure-notice";
import { Button, type ButtonProps } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";

interface DraftFormScreenProps {
  title: string;
  error: Error | null;
  fieldErrors: FieldErrors;
  /** The field that takes no focus, so that its error may be scrolled out of view. */
  choiceName: string;
  submission: ButtonProps;
  onDiscard: () => void;
  children: ReactNode;
}

/** A form that can be closed without a question, because its draft is stored. */
export function DraftFormScreen(props: DraftFormScreenProps) {
  const { title, error, fieldErrors, choiceName, submission, onDiscard, children } = props;
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const choiceError = Object.keys(fieldErrors).length === 1 && fieldErrors[choiceName]?.message;

  function discardDraft(): void {
    onDiscard();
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
          <FailureNotice error={error} offlineMessage={t("draftKept")} />
          {typeof choiceError === "string" && <Notice tone="error" message={choiceError} />}
          <Button {...submission} />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
