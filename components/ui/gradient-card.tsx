import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";
import { gradients } from "@/theme.config";

/** Dark in both schemes: its text takes `text-white`, `text-hero-muted` or `text-accent`. */
export function GradientCard({ className, children, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses("overflow-hidden rounded-hero bg-hero p-5", className)}
      {...props}
    >
      <LinearGradient
        colors={gradients.card}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
