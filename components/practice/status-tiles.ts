export const REPORT_STATUS_TILES = {
  confirmed: { icon: "bug", color: "emerald" },
  duplicate: { icon: "copy", color: "sky" },
  needs_more_detail: { icon: "chatbox-ellipses", color: "amber" },
  not_reproduced: { icon: "help-circle", color: "slate" },
  fixed: { icon: "construct", color: "violet" },
  fixed_again: { icon: "construct", color: "violet" },
  verified: { icon: "shield-checkmark", color: "emerald" },
} as const;

export const TEST_CASE_STATUS_TILES = {
  not_run: { icon: "document-text", color: "slate" },
  passed: { icon: "checkmark-circle", color: "emerald" },
  failed: { icon: "close-circle", color: "rose" },
} as const;
