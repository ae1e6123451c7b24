import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { GradientScreen } from "@/components/ui/gradient-screen";
import { WelcomePager } from "@/components/welcome/welcome-pager";
import type { ScreenProps } from "@/lib/navigation/routes";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation("welcome");
  return (
    <GradientScreen>
      <WelcomePager />
      <ActionBar className="pt-0">
        <Button
          variant="accent"
          label={t("createAccount")}
          onPress={() => navigation.navigate("CreateAccount")}
        />
        <Button
          variant="translucent"
          label={t("signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
      </ActionBar>
    </GradientScreen>
  );
}
