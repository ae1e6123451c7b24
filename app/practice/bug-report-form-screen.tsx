import { zodResolver } from "@hookform/resolvers/zod";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { PendingScreen } from "@/components/errors/status-screen";
import { DraftFormScreen } from "@/components/practice/draft-form-screen";
import { ResultField } from "@/components/practice/result-field";
import { SeverityField } from "@/components/practice/severity-field";
import { StepsField } from "@/components/practice/steps-field";
import { FormField } from "@/components/ui/form-field";
import { Text } from "@/components/ui/text";
import { useSubmitBugReport } from "@/hooks/use-bug-reports";
import { useDraftForm, useStoredDraft, type FormDraft } from "@/hooks/use-form-draft";
import { useServices } from "@/hooks/use-services";
import { playHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/lib/navigation/routes";
import { bugReportSchema, type BugReportValues } from "@/lib/practice/form-schemas";
import { isConfirmed } from "@/lib/practice/reports";
import type { BugReport } from "@/lib/practice/types";

type FormProps = ScreenProps<"BugReportForm"> & { draft: FormDraft<BugReportValues> };

function useEnvironment(): string {
  const { t } = useTranslation("practice");
  const { width, height } = useWindowDimensions();
  const device = useServices().describeDevice();
  return t("reportForm.environment", {
    device,
    width: Math.round(width),
    height: Math.round(height),
  });
}

function BugReportForm({ route, navigation, draft }: FormProps) {
  const { t } = useTranslation("practice");
  const { scenarioId, reportId, initialValues } = route.params;
  const environment = useEnvironment();
  const emptyValues = { title: "", steps: "", expected: "", actual: "", environment };
  const form = useDraftForm(draft, zodResolver(bugReportSchema), {
    ...emptyValues,
    ...initialValues,
  });
  const { control, getNextKeyProps } = form;
  const submitReport = useSubmitBugReport(draft.recordId, form.removeDraft);

  function showReview(report: BugReport): void {
    if (isConfirmed(report)) playHaptic("success");
    if (reportId) navigation.goBack();
    else navigation.replace("BugReport", { reportId: report.id });
  }

  const submitForm = () =>
    form.submitValues((values) =>
      submitReport.mutate({ ...values, scenarioId }, { onSuccess: showReview }),
    );

  return (
    <DraftFormScreen
      title={t(reportId ? "reportForm.editTitle" : "reportForm.title")}
      form={form}
      submitError={submitReport.error}
      choiceName="severity"
      submission={{
        label: t(reportId ? "reportForm.resend" : "reportForm.send"),
        isLoading: submitReport.isPending,
        onPress: submitForm,
      }}
    >
      <Text variant="caption">{t("reportForm.intro")}</Text>
      <FormField
        control={control}
        name="title"
        label={t("fields.title")}
        placeholder={t("reportForm.titlePlaceholder")}
        {...getNextKeyProps("steps")}
      />
      <StepsField control={control} name="steps" hint={t("reportForm.stepsHint")} />
      <ResultField control={control} name="expected" />
      <ResultField control={control} name="actual" />
      <SeverityField control={control} />
      <FormField
        control={control}
        name="environment"
        label={t("fields.environment")}
        hint={t("reportForm.environmentHint")}
      />
    </DraftFormScreen>
  );
}

export function BugReportFormScreen(props: ScreenProps<"BugReportForm">) {
  const { scenarioId, reportId, sourceId } = props.route.params;
  const draftKey = `bug-report/${reportId ?? sourceId ?? scenarioId}`;
  const draft = useStoredDraft<BugReportValues>(draftKey, reportId);
  if (draft.data) return <BugReportForm {...props} draft={draft.data} />;
  return <PendingScreen query={draft} />;
}
