import { Stack } from "@/app/navigation/stack";
import { ChangePasswordScreen } from "@/app/settings/change-password-screen";
import { DeleteAccountScreen } from "@/app/settings/delete-account-screen";
import { EditNameScreen } from "@/app/settings/edit-name-screen";
import { SettingsScreen } from "@/app/settings/settings-screen";
import { VerifyEmailScreen } from "@/app/settings/verify-email-screen";

export const SETTINGS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
