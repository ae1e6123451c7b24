import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { Mascot } from "@/components/ui/mascot";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { describeError } from "@/lib/api/describe-error";

interface AccountFormProps {
  title: string;
  subtitle: string;
  /** The failure of the last submission. */
  error: Error | null;
  submission: ButtonProps;
  isMascotGlowing?: boolean;
  children: ReactNode;
}

export function AccountForm({
  title,
  subtitle,
  error,
  submission,
  isMascotGlowing = true,
  children,
}: AccountFormProps) {
  return (
    <FormScreen
      header={<ScreenHeader />}
      actions={
        <>
          {error && <Notice tone="error" message={describeError(error)} />}
          <Button {...submission} />
        </>
      }
    >
      <View className="mb-2 flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="title">{title}</Text>
          <Text variant="detail" className="text-muted">
            {subtitle}
          </Text>
        </View>
        <Mascot size={84} isGlowing={isMascotGlowing} />
      </View>
      {children}
    </FormScreen>
  );
}
