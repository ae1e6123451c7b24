import { useMutation } from "@tanstack/react-query";

import { useAccountScope } from "@/hooks/data-provider";
import { useServices } from "@/hooks/use-services";
import { type CheckoutOutcome, buySubscription, restorePurchase } from "@/lib/billing/checkout";

type CheckoutRequest = { action: "purchase"; productId: string } | { action: "restore" };

export interface Checkout {
  purchase(productId: string): void;
  restore(): void;
  runningAction: CheckoutRequest["action"] | null;
  /** The outcome of the last action, until the next one starts. */
  outcome: CheckoutOutcome | { status: "storeUnreachable" } | undefined;
}

export function useCheckout(): Checkout {
  const { billing, reportError } = useServices();
  const { receipts, serverClock } = useAccountScope();
  const context = { billing, receipts, serverClock };
  const mutation = useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.action === "purchase"
        ? buySubscription(context, request.productId)
        : restorePurchase(context),
    onError: (error) => reportError(error),
  });
  return {
    purchase: (productId) => mutation.mutate({ action: "purchase", productId }),
    restore: () => mutation.mutate({ action: "restore" }),
    runningAction: mutation.isPending ? mutation.variables.action : null,
    outcome: mutation.isError ? { status: "storeUnreachable" } : mutation.data,
  };
}
