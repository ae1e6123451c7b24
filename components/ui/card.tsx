import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses("rounded-card border border-border bg-surface p-4", className)}
      {...props}
    />
  );
}
