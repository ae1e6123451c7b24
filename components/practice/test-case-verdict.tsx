import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FailureNotice } from "@/components/errors/failure-notice";
import { Button } from "@/components/ui/button";
import { useSaveTestCase } from "@/hooks/use-test-cases";
import type { TestCase } from "@/lib/practice/types";

interface TestCaseVerdictProps {
  testCase: TestCase;
  onPassed: () => void;
}

/** Records the result of a run. A failure starts a bug report from the test case. */
export function TestCaseVerdict({ testCase, onPassed }: TestCaseVerdictProps) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  const save = useSaveTestCase();
  const pendingStatus = save.isPending ? save.variables.status : undefined;

  function startReport(): void {
    const { id, scenarioId, preconditions, steps, expected } = testCase;
    navigation.navigate("BugReportForm", {
      scenarioId,
      sourceId: id,
      initialValues: { steps: [preconditions, steps].filter(Boolean).join("\n"), expected },
    });
  }

  return (
    <>
      <FailureNotice error={save.error} />
      <View className="flex-row gap-2.5">
        <Button
          variant="destructive"
          size="compact"
          icon="close"
          className="flex-1"
          label={t("testCase.status.failed")}
          isLoading={pendingStatus === "failed"}
          onPress={() => save.mutate({ ...testCase, status: "failed" }, { onSuccess: startReport })}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="checkmark"
          className="flex-1"
          label={t("testCase.status.passed")}
          isLoading={pendingStatus === "passed"}
          onPress={() => save.mutate({ ...testCase, status: "passed" }, { onSuccess: onPassed })}
        />
      </View>
    </>
  );
}
