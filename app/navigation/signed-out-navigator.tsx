import { CreateAccountScreen } from "@/app/accounts/create-account-screen";
import { SignInScreen } from "@/app/accounts/sign-in-screen";
import { Stack } from "@/app/navigation/stack";
import { WelcomeScreen } from "@/app/welcome/welcome-screen";

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    </Stack.Navigator>
  );
}
