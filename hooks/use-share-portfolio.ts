import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { getResponseData } from "@/lib/api/api-client";

export function useSharePortfolio() {
  const { t } = useTranslation("practice");
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { html } = await getResponseData(api.GET("/v1/practice/portfolio"));
      await sharing.shareDocument({ name: t("portfolio.fileName"), html });
    },
  });
}
