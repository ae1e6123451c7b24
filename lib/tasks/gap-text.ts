export type GapTextSegment = { kind: "word"; text: string } | { kind: "gap"; gapId: string };

const GAP_MARK = /\{\{([a-z0-9.-]+)\}\}/;
const WORD_WITH_SPACES = /\s*\S+\s*|\s+/g;

/** Splits a gap task's text into lines of words and gaps, so that a row can wrap between them. */
export function splitGapText(text: string): GapTextSegment[][] {
  return text.split("\n").map((line) =>
    // `split` with one capture group puts the captured gap IDs at the odd indexes.
    line
      .split(GAP_MARK)
      .flatMap((part, index): GapTextSegment[] =>
        index % 2 === 1
          ? [{ kind: "gap", gapId: part }]
          : (part.match(WORD_WITH_SPACES) ?? []).map((word) => ({ kind: "word", text: word })),
      ),
  );
}
