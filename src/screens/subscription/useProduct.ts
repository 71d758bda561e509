import { useEffect, useState } from "react";

import type { ProductResult } from "../../platform/billing";
import { useServices } from "../../store/ServicesContext";
import { useSubscription } from "../../store/useSubscription";

/** `result` is null while it loads. It loads again when `status` changes trial eligibility. */
export function useProduct(): { result: ProductResult | null; reloadProduct: () => void } {
  const { subscription } = useServices();
  const { status } = useSubscription();
  const [result, setResult] = useState<ProductResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void subscription.getProduct().then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [subscription, status, retryCount]);

  function reloadProduct() {
    setResult(null);
    setRetryCount((count) => count + 1);
  }
  return { result, reloadProduct };
}
