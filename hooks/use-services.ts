import { useAppData } from "@/hooks/data-provider";
import type { Services } from "@/lib/services/services";

export function useServices(): Services {
  return useAppData().services;
}
