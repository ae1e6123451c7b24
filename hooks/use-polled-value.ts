import { useEffect, useEffectEvent, useState } from "react";

const POLL_INTERVAL_MS = 250;

/** A value that depends on the time. The caller renders again only when the value changes. */
export function usePolledValue<Value extends number | boolean>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  const updateValue = useEffectEvent(() => setValue(readValue()));
  useEffect(() => {
    const timer = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}
