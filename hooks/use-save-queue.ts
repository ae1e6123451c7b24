import { useRef, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { StorageError } from "@/lib/storage/storage-error";

type Save = () => Promise<unknown>;

export interface SaveQueue {
  /** Whether a save failed and waits for `retrySaves` or for the next save. */
  hasFailed: boolean;
  enqueueSave: (save: Save) => void;
  retrySaves: () => void;
}

/** Runs saves in order and keeps a failed one, so that a second attempt never counts as the first. */
export function useSaveQueue(): SaveQueue {
  const { reportError } = useServices();
  const savesRef = useRef<Save[]>([]);
  const isRunningRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function runSaves(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      for (let save = savesRef.current[0]; save; save = savesRef.current[0]) {
        await save();
        savesRef.current.shift();
      }
      setHasFailed(false);
    } catch (error) {
      if (!(error instanceof StorageError)) reportError(error);
      setHasFailed(true);
    }
    isRunningRef.current = false;
  }

  return {
    hasFailed,
    enqueueSave: (save) => {
      savesRef.current.push(save);
      void runSaves();
    },
    retrySaves: () => void runSaves(),
  };
}
