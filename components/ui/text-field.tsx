import { useState, type ComponentType, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { mergeClasses } from "@/lib/theme/merge-classes";

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  onFocus,
  onBlur,
  InputComponent = TextInput,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View
        className={mergeClasses(
          "flex-row items-center rounded-control border-selectable border-border bg-surface",
          isFocused && "border-link",
          error && "border-error",
        )}
      >
        <InputComponent
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          // A revealed password must not be capitalized or corrected.
          autoCapitalize={secureTextEntry ? "none" : undefined}
          autoCorrect={!secureTextEntry}
          textAlignVertical={props.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses(
            "min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-foreground outline-none",
            props.multiline ? "min-h-28" : "min-h-[50px]",
          )}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "hidePassword" : "showPassword")}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <View className="flex-row gap-1.5">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" className="flex-1 text-error">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
