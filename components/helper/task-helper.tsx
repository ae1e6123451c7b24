import { useState } from "react";

import type { HelperTopic } from "@/components/helper/helper-chat";
import { HelperSheet } from "@/components/helper/helper-sheet";

interface TaskHelperProps {
  topic: HelperTopic;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted with its task, so that an unsent message outlives the sheet. */
export function TaskHelper({ topic, isOpen, onClose }: TaskHelperProps) {
  const [draft, setDraft] = useState("");
  if (!isOpen) return null;
  return <HelperSheet topic={topic} draft={draft} onChangeDraft={setDraft} onClose={onClose} />;
}
