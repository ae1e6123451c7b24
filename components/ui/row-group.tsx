import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";

/** A card of `Row`s with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="overflow-hidden p-0">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-3.5 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
