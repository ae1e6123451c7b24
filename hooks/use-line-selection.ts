import { useState } from "react";

import { areCellsAligned, type CellRange } from "@/lib/games/word-search/grid";
import { playHaptic } from "@/lib/haptics";

export interface LineSelection {
  range: CellRange | undefined;
  /** The first call marks a line's start, and a second one in line with it submits the line. */
  selectCell(cell: number): void;
  previewRange(range: CellRange | undefined): void;
  submitRange(range: CellRange): void;
}

/** The line that the learner is marking in a word search, by any of its inputs. */
export function useLineSelection(onSubmit: (range: CellRange) => void): LineSelection {
  const [range, setRange] = useState<CellRange>();

  function previewRange(nextRange: CellRange | undefined): void {
    if (nextRange?.start === range?.start && nextRange?.end === range?.end) return;
    playHaptic("select");
    setRange(nextRange);
  }

  function submitRange(finalRange: CellRange): void {
    setRange(undefined);
    if (finalRange.start !== finalRange.end) onSubmit(finalRange);
  }

  function selectCell(cell: number): void {
    if (range && areCellsAligned(range.start, cell)) submitRange({ start: range.start, end: cell });
    else previewRange({ start: cell, end: cell });
  }

  return { range, selectCell, previewRange, submitRange };
}
