import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";

interface OutcomeCardProps {
  tile: ComponentProps<typeof IconTile>;
  title: string;
  message: string;
  children?: ReactNode;
}

export function OutcomeCard({ tile, title, message, children }: OutcomeCardProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card className="items-center gap-3 p-5">
      <IconTile size={56} {...tile} />
      <View className="gap-1 self-stretch">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="detail" className="text-center text-muted">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
