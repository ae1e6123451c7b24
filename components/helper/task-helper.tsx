import { useState } from "react";
import { createStore } from "zustand";

import type { HelperTopic } from "@/components/helper/helper-chat";
import { HelperSheet } from "@/components/helper/helper-sheet";

interface TaskHelperProps {
  topic: HelperTopic;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted with its task, so that an unsent message outlives the sheet. */
export function TaskHelper({ topic, isOpen, onClose }: TaskHelperProps) {
  const [draftStore] = useState(() => createStore(() => ""));
  if (!isOpen) return null;
  return <HelperSheet topic={topic} draftStore={draftStore} onClose={onClose} />;
}
