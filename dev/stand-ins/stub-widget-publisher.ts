import type { WidgetPublisher, WidgetSnapshot } from "@/lib/widgets/snapshot";

export interface StubWidgetPublisher extends WidgetPublisher {
  snapshot: WidgetSnapshot | null;
}

export function createStubWidgetPublisher(): StubWidgetPublisher {
  const publisher: StubWidgetPublisher = {
    snapshot: null,
    async publish(snapshot) {
      publisher.snapshot = snapshot;
    },
  };
  return publisher;
}
