import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { Dimensions, Text } from "react-native";

import { LessonScreen } from "@/app/lesson/lesson-screen";
import { LessonSummaryScreen } from "@/app/lesson/lesson-summary-screen";
import { UiProvider } from "@/components/ui/ui-provider";
import { DataProvider, useOptionalAccountScope } from "@/hooks/data-provider";
import type { ScreenProps, StackRoutes } from "@/lib/navigation/routes";
import { pressTexts, typeAnswer } from "@/tests/support/task-actions";
import { createTestServices } from "@/tests/support/test-services";

const Stack = createNativeStackNavigator<StackRoutes>();

function CourseStub() {
  return <Text>Course</Text>;
}

function PaywallStub({ route }: ScreenProps<"Paywall">) {
  return <Text>Paywall for {route.params?.lessonId}</Text>;
}

function LessonStack({ lessonId }: { lessonId: string }) {
  if (!useOptionalAccountScope()) return null;
  const routes = [{ name: "Course" }, { name: "Lesson", params: { lessonId } }];
  return (
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Course" component={CourseStub} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="LessonSummary" component={LessonSummaryScreen} />
        <Stack.Screen name="Paywall" component={PaywallStub} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Runs the storage writes, requests and query notifications that are due within a second. */
export async function flushBackgroundWork(): Promise<void> {
  for (let count = 0; count < 4; count += 1) await act(() => jest.advanceTimersByTimeAsync(250));
}

export function setWindowWidth(width: number): void {
  act(() => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }));
}

/** Starts the app on a lesson of the canned server. It needs fake timers. */
export async function renderLesson(
  services = createTestServices({ signedInAs: "free" }),
  lessonId = "basics-1",
) {
  render(
    <DataProvider services={services}>
      <UiProvider>
        <LessonStack lessonId={lessonId} />
      </UiProvider>
    </DataProvider>,
  );
  await flushBackgroundWork();
  return services;
}

export async function closeApp(): Promise<void> {
  await flushBackgroundWork();
  screen.unmount();
  await flushBackgroundWork();
}

/** Answers the six tasks of a canned lesson, starting at the first, and opens the summary. */
export async function finishTasks({ isFirstMissed = false } = {}): Promise<void> {
  if (isFirstMissed) await pressTexts("$80.00", "Check", "Try again");
  await pressTexts("$50.00", "Check", "Continue");
  await pressTexts("Steps to reproduce", "The expected result", "Check", "Continue");
  await pressTexts("OK", "Not Found", "Server Error", "Check", "Continue");
  await pressTexts("Reproduce the bug", "Write the report", "Retest the fix", "Check", "Continue");
  typeAnswer("Gap 1 of 1", "GET");
  await pressTexts("Check", "Continue");
  typeAnswer("Your answer", "grep");
  await pressTexts("Check", "Finish");
  await flushBackgroundWork();
}
