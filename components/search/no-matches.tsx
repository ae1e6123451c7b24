import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** The empty state of a search. It is short and at the top, so that the keyboard cannot cover it. */
export function NoMatches({ title, message }: { title: string; message: string }) {
  return (
    <View className="items-center gap-1.5 px-4 pt-4">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-primary/10">
        <Icon name="search" size={28} color="link" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" className="text-center text-muted">
        {message}
      </Text>
    </View>
  );
}
