import { zodResolver } from "@hookform/resolvers/zod";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/errors/status-screen";
import { DraftFormScreen } from "@/components/practice/draft-form-screen";
import { RequirementField } from "@/components/practice/requirement-field";
import { ResultField } from "@/components/practice/result-field";
import { ScenarioGate } from "@/components/practice/scenario-gate";
import { StepsField } from "@/components/practice/steps-field";
import { FormField } from "@/components/ui/form-field";
import { useDraftForm, useStoredDraft, type FormDraft } from "@/hooks/use-form-draft";
import { useSaveTestCase } from "@/hooks/use-test-cases";
import type { Scenario } from "@/lib/content/types";
import type { ScreenProps } from "@/lib/navigation/routes";
import { testCaseSchema, type TestCaseValues } from "@/lib/practice/form-schemas";

type FormProps = ScreenProps<"TestCaseForm"> & {
  scenario: Scenario;
  draft: FormDraft<TestCaseValues>;
};

function TestCaseForm({ route, navigation, scenario, draft }: FormProps) {
  const { t } = useTranslation("practice");
  const { testCase, requirementId = "" } = route.params;
  const emptyValues = { requirementId, title: "", preconditions: "", steps: "", expected: "" };
  const form = useDraftForm(draft, zodResolver(testCaseSchema), { ...emptyValues, ...testCase });
  const { control, getNextKeyProps } = form;
  const saveTestCase = useSaveTestCase(form.removeDraft);

  // An edited test case has not been run in its new form.
  const submitForm = () =>
    form.submitValues((values) =>
      saveTestCase.mutate(
        { ...values, id: draft.recordId, scenarioId: scenario.id, status: "not_run" },
        { onSuccess: () => navigation.goBack() },
      ),
    );

  return (
    <DraftFormScreen
      title={t(testCase ? "testCase.edit" : "testCase.new")}
      form={form}
      submitError={saveTestCase.error}
      choiceName="requirementId"
      submission={{
        label: t("testCase.save"),
        isLoading: saveTestCase.isPending,
        onPress: submitForm,
      }}
    >
      <RequirementField control={control} requirements={scenario.requirements} />
      <FormField
        control={control}
        name="title"
        label={t("fields.title")}
        placeholder={t("testCase.titlePlaceholder")}
        {...getNextKeyProps("preconditions")}
      />
      <FormField
        control={control}
        name="preconditions"
        label={t("fields.preconditions")}
        placeholder={t("testCase.preconditionsPlaceholder")}
        {...getNextKeyProps("steps")}
      />
      <StepsField control={control} name="steps" hint={t("testCase.stepsHint")} />
      <ResultField control={control} name="expected" />
    </DraftFormScreen>
  );
}

export function TestCaseFormScreen(props: ScreenProps<"TestCaseForm">) {
  const { scenarioId, requirementId, testCase } = props.route.params;
  const draftKey = `test-case/${testCase?.id ?? requirementId ?? scenarioId}`;
  const draftQuery = useStoredDraft<TestCaseValues>(draftKey, testCase?.id);
  const draft = draftQuery.data;
  if (!draft) return <PendingScreen query={draftQuery} />;
  return (
    <ScenarioGate scenarioId={scenarioId}>
      {(scenario) => <TestCaseForm {...props} scenario={scenario} draft={draft} />}
    </ScenarioGate>
  );
}
