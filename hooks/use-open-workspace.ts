import { useNavigation } from "@react-navigation/native";

import type { Scenario } from "@/lib/content/types";

/**
 * Returns a function that opens a scenario's workspace, the screen with the product under test,
 * or goes back to it if it is open. No other practice screen knows what that product is.
 */
export function useOpenWorkspace(scenario: Scenario): (testCaseId?: string) => void {
  const navigation = useNavigation();
  const { id: scenarioId, protocol } = scenario;
  return (testCaseId) => {
    const params = { scenarioId, testCaseId };
    if (protocol === null) navigation.navigate("Shop", params, { pop: true });
    else if (protocol === "sql") navigation.navigate("SqlConsole", params, { pop: true });
    else navigation.navigate("Sandbox", { ...params, protocol }, { pop: true });
  };
}
