import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/lib/theme/palette";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isOutlined, disabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isOutlined && "border border-border bg-surface",
        disabled && "opacity-40",
      )}
    >
      <Icon name={icon} size={isOutlined ? 20 : 24} color={color} />
    </Pressable>
  );
}
