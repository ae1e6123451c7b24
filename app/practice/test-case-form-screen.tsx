import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DraftFormScreen } from "@/components/practice/draft-form-screen";
import { PendingQuery } from "@/components/practice/query-gate";
import { RequirementField } from "@/components/practice/requirement-field";
import { ScenarioGate, StatusScreen } from "@/components/practice/screen-gates";
import { StepsField } from "@/components/practice/steps-field";
import { FormField } from "@/components/ui/form-field";
import { useDraftAutosave, useStoredDraft, type FormDraft } from "@/hooks/use-form-draft";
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
  const { control, formState, handleSubmit, setFocus, subscribe } = useForm<TestCaseValues>({
    resolver: zodResolver(testCaseSchema),
    defaultValues: { ...emptyValues, ...testCase, ...draft.values },
  });
  const { saveError, removeDraft } = useDraftAutosave(draft, subscribe);
  const saveTestCase = useSaveTestCase(removeDraft);

  // An edited test case has not been run in its new form.
  const submitForm = handleSubmit((values) =>
    saveTestCase.mutate(
      { ...values, id: draft.recordId, scenarioId: scenario.id, status: "not_run" },
      { onSuccess: () => navigation.goBack() },
    ),
  );

  return (
    <DraftFormScreen
      title={t(testCase ? "testCase.edit" : "testCase.new")}
      error={saveError ?? saveTestCase.error}
      fieldErrors={formState.errors}
      choiceName="requirementId"
      submission={{
        label: t("testCase.save"),
        isLoading: saveTestCase.isPending,
        onPress: () => void submitForm(),
      }}
      onDiscard={removeDraft}
    >
      <RequirementField control={control} requirements={scenario.requirements} />
      <FormField
        control={control}
        name="title"
        label={t("fields.title")}
        placeholder={t("testCase.titlePlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("preconditions")}
      />
      <FormField
        control={control}
        name="preconditions"
        label={t("fields.preconditions")}
        placeholder={t("testCase.preconditionsPlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("steps")}
      />
      <StepsField control={control} name="steps" hint={t("testCase.stepsHint")} />
      <FormField
        multiline
        control={control}
        name="expected"
        label={t("fields.expected")}
        placeholder={t("reportForm.expectedPlaceholder")}
      />
    </DraftFormScreen>
  );
}

export function TestCaseFormScreen(props: ScreenProps<"TestCaseForm">) {
  const { scenarioId, requirementId, testCase } = props.route.params;
  const draftKey = `test-case/${testCase?.id ?? requirementId ?? scenarioId}`;
  const draftQuery = useStoredDraft<TestCaseValues>(draftKey, testCase?.id);
  const draft = draftQuery.data;
  if (!draft) {
    return (
      <StatusScreen>
        <PendingQuery query={draftQuery} />
      </StatusScreen>
    );
  }
  return (
    <ScenarioGate scenarioId={scenarioId}>
      {(scenario) => <TestCaseForm {...props} scenario={scenario} draft={draft} />}
    </ScenarioGate>
  );
}
