import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccountScope, useAppData } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";

type AccountMutation<Input> = UseMutationResult<unknown, Error, Input>;

export function useUpdateName(): AccountMutation<ApiSchemas["UpdateNameRequest"]> {
  const { api, records } = useAccountScope();
  return useMutation({
    async mutationFn(body) {
      const record = await getResponseData(api.PUT("/v1/accounts/current/name", { body }));
      await records.receive([record]);
    },
  });
}

export function useChangePassword(): AccountMutation<ApiSchemas["ChangePasswordRequest"]> {
  const { api } = useAccountScope();
  return useMutation({ mutationFn: (body) => api.PUT("/v1/accounts/current/password", { body }) });
}

export function useExportData(): AccountMutation<void> {
  const { t } = useTranslation("settings");
  const { api, sync } = useAccountScope();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      // The server builds the export, so it needs this device's pending changes first.
      await sync.run();
      const data = await getResponseData(api.GET("/v1/accounts/current/export"));
      await sharing.shareJson({ name: t("export.fileName"), json: JSON.stringify(data, null, 2) });
    },
  });
}

/** Success ends the session and erases the account's data on this device. */
export function useDeleteAccount(): AccountMutation<ApiSchemas["DeleteAccountRequest"]> {
  const { session } = useAppData();
  const { api } = useAccountScope();
  return useMutation({
    async mutationFn(body) {
      await api.POST("/v1/accounts/current/deletion", { body });
      await session.eraseDeletedAccount();
    },
  });
}
