import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useTheme } from "@/hooks/use-theme";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center rounded-control border border-border bg-surface pl-3">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        onChangeText={onChange}
        className="min-h-11 min-w-0 flex-1 px-2 font-regular text-[16px] text-foreground outline-none"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t("clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
