import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { PendingQuery } from "@/components/errors/query-gate";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";

interface StatusScreenProps {
  title?: string;
  children: ReactNode;
}

/** Stands in for a screen while it is loading, empty, locked or has failed. */
export function StatusScreen({ title, children }: StatusScreenProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}

export function PendingScreen({ title, query }: { title?: string; query: UseQueryResult }) {
  return (
    <StatusScreen title={title}>
      <PendingQuery query={query} />
    </StatusScreen>
  );
}
