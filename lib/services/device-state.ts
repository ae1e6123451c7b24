import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services, Unsubscribe } from "@/lib/services/services";
import { getLocalDate } from "@/lib/time/local-date";
import { subscribeToMinutes } from "@/lib/time/subscribe-to-minutes";

export interface DeviceState {
  isOnline: boolean;
  today: string;
}

export function createDeviceStore(services: Services): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({ isOnline: true, today: getLocalDate(services.clock) }));
}

export function watchDevice(services: Services, store: StoreApi<DeviceState>): Unsubscribe {
  const subscriptions = [
    services.subscribeToNetwork((isOnline) => store.setState({ isOnline })),
    subscribeToMinutes(services, () => store.setState({ today: getLocalDate(services.clock) })),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
