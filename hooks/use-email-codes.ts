import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAccountScope, useAppData } from "@/hooks/data-provider";
import { useApi } from "@/hooks/use-api";
import { type ApiSchemas, getResponseData } from "@/lib/api/api-client";
import { resetPassword, type ResetPasswordInput } from "@/lib/session/authentication";

type IssuedCode = ApiSchemas["IssuedCode"];

export function useRequestResetCode(): UseMutationResult<IssuedCode, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => getResponseData(api.POST("/v1/password-resets", { body: { email } })),
  });
}

/** Success begins a session. */
export function useResetPassword(): UseMutationResult<void, Error, ResetPasswordInput> {
  const { session, services } = useAppData();
  return useMutation({ mutationFn: (input) => resetPassword(session, services.clock, input) });
}

export function useRequestVerificationCode(): UseMutationResult<IssuedCode, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => getResponseData(api.POST("/v1/email-verifications")) });
}

export function useVerifyEmail(): UseMutationResult<void, Error, ApiSchemas["CodeSubmission"]> {
  const { api, records } = useAccountScope();
  return useMutation({
    async mutationFn(body) {
      const record = await getResponseData(
        api.POST("/v1/email-verifications/completion", { body }),
      );
      await records.receive([record]);
    },
  });
}
