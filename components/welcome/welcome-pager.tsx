import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PANEL_KEYS, WelcomePanel } from "@/components/welcome/welcome-panel";

export function WelcomePager() {
  const { t } = useTranslation("welcome");
  const { left, right } = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - left - right;
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <ScrollView
        // A rotation changes the page width. Remounting avoids a scroll event with the old offset.
        key={pageWidth}
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
        onContentSizeChange={() =>
          pagerRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false })
        }
      >
        {PANEL_KEYS.map((panelKey) => (
          <WelcomePanel key={panelKey} panelKey={panelKey} width={pageWidth} />
        ))}
      </ScrollView>
      <View role="tablist" className="flex-row justify-center">
        {PANEL_KEYS.map((panelKey, index) => (
          <Pressable
            key={panelKey}
            role="tab"
            aria-label={t("page", { number: index + 1, total: PANEL_KEYS.length })}
            aria-selected={index === pageIndex}
            className="h-11 w-11 items-center justify-center"
            onPress={() => pagerRef.current?.scrollTo({ x: index * pageWidth })}
          >
            <View
              className={
                index === pageIndex
                  ? "h-2 w-7 rounded-full bg-accent"
                  : "h-2 w-2 rounded-full bg-white/40"
              }
            />
          </Pressable>
        ))}
      </View>
    </>
  );
}
