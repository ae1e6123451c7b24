import { SLIDE_UP_OPTIONS, Stack } from "@/app/navigation/stack";
import { BugReportFormScreen } from "@/app/practice/bug-report-form-screen";
import { BugReportScreen } from "@/app/practice/bug-report-screen";
import { PortfolioScreen } from "@/app/practice/portfolio-screen";
import { RetestScreen } from "@/app/practice/retest-screen";
import { ScenarioScreen } from "@/app/practice/scenario-screen";
import { ShopScreen } from "@/app/practice/shop-screen";
import { TestCaseFormScreen } from "@/app/practice/test-case-form-screen";
import { TestCaseScreen } from "@/app/practice/test-case-screen";

export const PRACTICE_SCREENS = (
  <>
    <Stack.Screen name="Scenario" component={ScenarioScreen} />
    <Stack.Screen name="Shop" component={ShopScreen} />
    <Stack.Screen name="BugReportForm" component={BugReportFormScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="BugReport" component={BugReportScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Retest" component={RetestScreen} />
    <Stack.Screen name="TestCase" component={TestCaseScreen} />
    <Stack.Screen name="TestCaseForm" component={TestCaseFormScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Portfolio" component={PortfolioScreen} />
  </>
);
