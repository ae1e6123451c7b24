import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { LabelledCode } from "@/components/shop/labelled-code";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatEntries, type RequestEntry } from "@/lib/practice/inspector-log";
import { formatJson } from "@/lib/text/format-json";
import { joinDetails } from "@/lib/text/join-details";

const FIRST_ERROR_STATUS = 400;

interface RequestLineProps {
  method: string;
  url: string;
  /** 0 without a response, and null if the web view does not expose it. */
  status: number | null;
  durationMs: number;
}

export function RequestLine({ method, url, status, durationMs }: RequestLineProps) {
  const { t } = useTranslation("shop");
  return (
    <View className="min-h-11 flex-1 flex-row items-center gap-2 py-1.5">
      {status !== null && (
        <Badge
          label={status === 0 ? t("inspector.failed") : String(status)}
          tone={status === 0 || status >= FIRST_ERROR_STATUS ? "error" : "success"}
        />
      )}
      <View className="flex-1">
        <Text variant="code" className="text-[12px] leading-[16px]">
          {url}
        </Text>
        <Text variant="caption">
          {joinDetails(method, t("inspector.duration", { durationMs }))}
        </Text>
      </View>
    </View>
  );
}

export function RequestRow({ request }: { request: RequestEntry }) {
  const { t } = useTranslation("shop");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="px-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-1.5 active:opacity-60"
      >
        <RequestLine {...request} />
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-2.5 pb-3">
          {(["requestBody", "responseBody"] as const).map((name) => {
            const body = request[name];
            return body ? (
              <LabelledCode
                key={name}
                label={t(`inspector.${name}`)}
                code={formatJson(body)}
                language="json"
              />
            ) : null;
          })}
          {(["requestHeaders", "responseHeaders"] as const).map((name) => (
            <LabelledCode
              key={name}
              label={t(`inspector.${name}`)}
              code={formatEntries(request[name])}
              language="http"
            />
          ))}
        </View>
      )}
    </View>
  );
}
