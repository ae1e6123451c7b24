import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ModelChoice } from "@/components/career/model-choice";
import { FailureNotice } from "@/components/errors/failure-notice";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useReviewResume } from "@/hooks/use-resume-review";
import { ApiError } from "@/lib/api/api-error";
import { describeError } from "@/lib/api/describe-error";
import { resumeSchema, type ResumeValues } from "@/lib/career/form-schemas";
import type { ScreenProps } from "@/lib/navigation/routes";

function isTooShortError(error: Error | null): boolean {
  return error instanceof ApiError && error.code === "resume_too_short";
}

/** The resume is never written to the device's storage, so leaving the form needs confirmation. */
export function ResumeFormScreen({ navigation }: ScreenProps<"ResumeForm">) {
  const { t } = useTranslation("career");
  const { control, formState, handleSubmit, setError } = useForm<ResumeValues>({
    resolver: zodResolver(resumeSchema),
    defaultValues: { resume: "", jobAd: "" },
  });
  const review = useReviewResume();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function showFieldError(error: Error): void {
    if (isTooShortError(error))
      setError("resume", { message: describeError(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    review.mutate(values, { onError: showFieldError });
  });

  usePreventRemove(formState.isDirty && !review.isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (review.isSuccess) navigation.goBack();
  }, [review.isSuccess, navigation]);

  function discardText(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t("resume.form.title")} dismissal="close" />}
      actions={
        <>
          <FailureNotice
            error={isTooShortError(review.error) ? null : review.error}
            offlineMessage={t("resume.form.kept")}
          />
          <Button
            label={t("resume.form.submit")}
            isLoading={review.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Notice icon="shield-checkmark" message={t("resume.form.privacy")} />
      <FormField
        multiline
        control={control}
        name="resume"
        label={t("resume.form.resume")}
        placeholder={t("resume.form.resumePlaceholder")}
        autoCorrect={false}
        style={{ height: 220 }}
      />
      <FormField
        multiline
        control={control}
        name="jobAd"
        label={t("resume.form.jobAd")}
        placeholder={t("resume.form.jobAdPlaceholder")}
        autoCorrect={false}
        style={{ height: 120 }}
      />
      <ModelChoice />
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title={t("resume.form.discard.title")}
        message={t("resume.form.discard.message")}
        confirmation={{
          variant: "destructive",
          label: t("resume.form.discard.confirm"),
          onPress: discardText,
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </FormScreen>
  );
}
