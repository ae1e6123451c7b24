import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Mascot } from "@/components/ui/mascot";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsShort } from "@/hooks/use-is-short";
import { playHaptic } from "@/lib/haptics";

interface SessionSummaryProps {
  title: string;
  message: string;
  secondaryAction?: ButtonProps;
  /** Shown under the message. */
  children?: ReactNode;
}

/** The end of a review session. Done closes the screen. */
export function SessionSummary({ title, message, secondaryAction, children }: SessionSummaryProps) {
  const { t } = useTranslation("review");
  const navigation = useNavigation();
  const mascotSize = useIsShort() ? 88 : 140;
  useAnnouncement(`${title}. ${message}`);
  useEffect(() => playHaptic("success"), []);
  return (
    <>
      <ScreenScroll className="items-center justify-center">
        <View className="rounded-full bg-primary/10 p-4">
          <Mascot size={mascotSize} />
        </View>
        <View className="max-w-[320px] gap-1.5">
          <Text variant="title" className="text-center">
            {title}
          </Text>
          <Text variant="detail" className="text-center text-muted">
            {message}
          </Text>
        </View>
        {children}
      </ScreenScroll>
      <ActionBar>
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button label={t("done")} onPress={() => navigation.goBack()} />
      </ActionBar>
    </>
  );
}
