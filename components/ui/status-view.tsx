import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import { useIsShort } from "@/hooks/use-is-short";

interface StatusViewProps {
  /** Shown beside the mascot, such as `cloud-offline` or `lock-closed`. */
  icon: IconName;
  title: string;
  message: string;
  /** Draws the mascot unlit. */
  isFailure?: boolean;
  action?: ButtonProps;
}

/** The empty, error, offline or locked state of a screen. */
export function StatusView({ icon, title, message, isFailure = false, action }: StatusViewProps) {
  const mascotSize = useIsShort() ? 88 : 128;
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-2 self-center p-4">
      <View className="mb-3 rounded-full bg-primary/10 p-4">
        <Mascot size={mascotSize} isGlowing={!isFailure} />
        <View className="absolute -bottom-1 -right-1 h-12 w-12 items-center justify-center rounded-full border border-border bg-background">
          <Icon name={icon} size={22} color="link" />
        </View>
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" className="text-center text-muted">
        {message}
      </Text>
      {action && <Button className="mt-4 min-w-48" {...action} />}
    </View>
  );
}
