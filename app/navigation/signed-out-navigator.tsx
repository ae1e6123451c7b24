import { CreateAccountScreen } from "@/app/accounts/create-account-screen";
import { ForgotPasswordScreen } from "@/app/accounts/forgot-password-screen";
import { ResetPasswordScreen } from "@/app/accounts/reset-password-screen";
import { SignInScreen } from "@/app/accounts/sign-in-screen";
import { Stack } from "@/app/navigation/stack";
import { WelcomeScreen } from "@/app/welcome/welcome-screen";
import { usePrefetchIdentityProviders } from "@/hooks/use-identity";

export function SignedOutNavigator() {
  // Fetched behind Welcome, so that the buttons do not push down a form that is already open.
  usePrefetchIdentityProviders();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
