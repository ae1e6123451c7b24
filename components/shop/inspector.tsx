import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { LabelledCode } from "@/components/shop/labelled-code";
import { RequestLine, RequestRow } from "@/components/shop/request-row";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { TONE_STYLES, type Tone } from "@/components/ui/tones";
import { formatEntries, type InspectorLog } from "@/lib/practice/inspector-log";

const TABS = ["request", "image", "console", "storage"] as const;
const STORAGE_AREAS = ["localStorage", "sessionStorage", "cookies"] as const;
const LEVEL_TONES: Record<string, Tone> = { error: "error", warn: "warning" };

function EntryList({ children }: { children: ReactNode[] }) {
  const { t } = useTranslation("shop");
  if (children.length > 0) return <RowGroup>{children}</RowGroup>;
  return (
    <Text variant="detail" className="p-4 text-center text-muted">
      {t("inspector.empty")}
    </Text>
  );
}

function ConsoleLine({ level, text }: { level: string; text: string }) {
  const { icon, color } = TONE_STYLES[LEVEL_TONES[level] ?? "info"];
  return (
    <View accessible aria-label={`${level}: ${text}`} className="flex-row gap-2 px-3 py-2.5">
      <Icon name={icon} color={color} size={18} />
      <Text selectable variant="code" className="flex-1 text-[12px]">
        {text}
      </Text>
    </View>
  );
}

export function Inspector({ log }: { log: InspectorLog }) {
  const { t } = useTranslation("shop");
  const [tab, setTab] = useState<(typeof TABS)[number]>("request");
  return (
    <>
      <View className="px-3 pt-3">
        <SegmentedControl
          label={t("panels.inspector")}
          options={TABS.map((value) => ({ value, label: t(`inspector.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ScrollView key={tab} contentContainerClassName="gap-3 p-3">
        {tab === "request" && (
          <EntryList>
            {log.request.map((request) => (
              <RequestRow key={request.id} request={request} />
            ))}
          </EntryList>
        )}
        {tab === "image" && (
          <EntryList>
            {log.image.map((image) => (
              <View key={image.id} accessible className="flex-row px-3">
                <RequestLine method="GET" {...image} />
              </View>
            ))}
          </EntryList>
        )}
        {tab === "console" && (
          <EntryList>
            {log.console.map(({ id, level, text }) => (
              <ConsoleLine key={id} level={level} text={text} />
            ))}
          </EntryList>
        )}
        {tab === "storage" &&
          STORAGE_AREAS.map((area) => (
            <LabelledCode
              key={area}
              label={t(`inspector.${area}`)}
              code={formatEntries(log.storage[area]) || t("inspector.noEntries")}
              language="text"
            />
          ))}
      </ScrollView>
    </>
  );
}
