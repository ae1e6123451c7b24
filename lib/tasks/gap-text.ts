export type GapTextSegment = { kind: "text"; text: string } | { kind: "gap"; gapId: string };

/** The segments between two spaces, such as `$`, a gap and `.`. */
export type GapTextWord = GapTextSegment[];

const GAP_MARK = /\{\{([a-z0-9.-]+)\}\}/;
const WORD_WITH_SPACES = /\s*\S+\s*|\s+/g;

function splitWord(word: string): GapTextWord {
  // `split` with one capture group puts the captured gap IDs at the odd indexes.
  return word.split(GAP_MARK).flatMap((part, index): GapTextSegment[] => {
    if (index % 2 === 1) return [{ kind: "gap", gapId: part }];
    return part === "" ? [] : [{ kind: "text", text: part }];
  });
}

/** Splits a gap task's text into lines of words, so that a row can wrap between the words. */
export function splitGapText(text: string): GapTextWord[][] {
  return text.split("\n").map((line) => (line.match(WORD_WITH_SPACES) ?? []).map(splitWord));
}
