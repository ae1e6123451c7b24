import { CourseScreen } from "@/app/course/course-screen";
import { Stack } from "@/app/navigation/stack";
import { TabNavigator } from "@/app/navigation/tab-navigator";
import { PaywallScreen } from "@/app/paywall/paywall-screen";

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
    </Stack.Navigator>
  );
}
