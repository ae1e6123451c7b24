import { CertificateScreen } from "@/app/certificates/certificate-screen";
import { CourseScreen } from "@/app/course/course-screen";
import { GameScreen } from "@/app/games/game-screen";
import { LessonScreen } from "@/app/lesson/lesson-screen";
import { LessonSummaryScreen } from "@/app/lesson/lesson-summary-screen";
import { PLUS_REVIEW_SCREENS } from "@/app/navigation/plus-review-screens";
import { CAREER_SCREENS } from "@/app/navigation/career-screens";
import { PRACTICE_SCREENS } from "@/app/navigation/practice-screens";
import { REVIEW_SCREENS } from "@/app/navigation/review-screens";
import { SANDBOX_SCREENS } from "@/app/navigation/sandbox-screens";
import { SETTINGS_SCREENS } from "@/app/navigation/settings-screens";
import { SLIDE_UP_OPTIONS, Stack } from "@/app/navigation/stack";
import { TabNavigator } from "@/app/navigation/tab-navigator";
import { PaywallScreen } from "@/app/paywall/paywall-screen";
import { ReminderScreen } from "@/app/reminders/reminder-screen";

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="Certificate" component={CertificateScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="Lesson" component={LessonScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen
        name="LessonSummary"
        component={LessonSummaryScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen
        name="Game"
        component={GameScreen}
        // iOS's back swipe would take over a drag to the right in the word search.
        options={({ route }) => ({ gestureEnabled: route.params.gameType !== "wordSearch" })}
      />
      {REVIEW_SCREENS}
      {SETTINGS_SCREENS}
      {PRACTICE_SCREENS}
      {CAREER_SCREENS}
      {PLUS_REVIEW_SCREENS}
      {SANDBOX_SCREENS}
    </Stack.Navigator>
  );
}
