import { useAppData, useOptionalAccountScope } from "@/hooks/data-provider";
import type { ApiClient } from "@/lib/api/api-client";

/** The API client, with the session's token while signed in. Calls reject with `ApiError`. */
export function useApi(): ApiClient {
  const { session } = useAppData();
  return useOptionalAccountScope()?.api ?? session.anonymousApi;
}
