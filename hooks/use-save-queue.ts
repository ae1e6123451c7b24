import { useRef, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { StorageError } from "@/lib/storage/storage-error";

type Save = () => Promise<unknown>;

export interface SaveQueue {
  status: "saved" | "saving" | "failed";
  enqueueSave: (save: Save) => void;
  retrySaves: () => void;
}

/** Runs saves in order and keeps a failed one, so that a second attempt never counts as the first. */
export function useSaveQueue(): SaveQueue {
  const { reportError } = useServices();
  const savesRef = useRef<Save[]>([]);
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<SaveQueue["status"]>("saved");

  async function runSaves(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus((previous) => (previous === "failed" ? previous : "saving"));
    try {
      for (let save = savesRef.current[0]; save; save = savesRef.current[0]) {
        await save();
        savesRef.current.shift();
      }
      setStatus("saved");
    } catch (error) {
      if (!(error instanceof StorageError)) reportError(error);
      setStatus("failed");
    }
    isRunningRef.current = false;
  }

  return {
    status,
    enqueueSave: (save) => {
      savesRef.current.push(save);
      void runSaves();
    },
    retrySaves: () => void runSaves(),
  };
}
