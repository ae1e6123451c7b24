import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { TEST_CASE_STATUS_TILES } from "@/components/practice/status-tiles";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import type { TestCase } from "@/lib/practice/types";

export function TestCaseRow({ testCase }: { testCase: TestCase }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  return (
    <Row
      title={testCase.title}
      maxTitleLineCount={3}
      subtitle={t(`testCase.status.${testCase.status}`)}
      leading={<IconTile {...TEST_CASE_STATUS_TILES[testCase.status]} />}
      onPress={() => navigation.navigate("TestCase", { testCaseId: testCase.id })}
    />
  );
}
