import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { Mascot } from "@/components/ui/mascot";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { describeError } from "@/lib/api/describe-error";

interface AccountFormProps {
  form: { isPending: boolean; error: Error | null; submitForm: () => void };
  title: string;
  subtitle: string;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function AccountForm({
  form,
  title,
  subtitle,
  submitLabel,
  isDestructive = false,
  children,
}: AccountFormProps) {
  const isNarrow = useIsNarrow();
  return (
    <FormScreen
      header={<ScreenHeader />}
      actions={
        <>
          {form.error && <Notice tone="error" message={describeError(form.error)} />}
          <Button
            variant={isDestructive ? "destructive" : "primary"}
            label={submitLabel}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="title">{title}</Text>
          <Text variant="detail" className="text-muted">
            {subtitle}
          </Text>
        </View>
        {!isNarrow && <Mascot size={84} isGlowing={!isDestructive} />}
      </View>
      {children}
    </FormScreen>
  );
}
