const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const SINGLE_QUOTES = /[‘’‚‛′´ʼ]/g;
const DOUBLE_QUOTES = /[“”„‟″«»]/g;
const HYPHENS = /[\u2010-\u2012\u2212]/g;
const SHORT_OPTION = /^-[A-Za-z]/;
const EN_DASH = "\u2013";
const EM_DASH = "\u2014";

const NUMBER_WITH_SEPARATORS = /\d+(?:[.,]\d+)+/g;
const NUMBER_WITH_THOUSANDS_COMMAS = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const NUMBER_WITH_DECIMAL_COMMA = /^\d+,\d+$/;

/** Removes the differences that a keyboard or a paste introduces. */
function normalizeText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, "")
      // Quotes precede NFKC, which decomposes U+00B4 and U+2033 into two characters.
      .replace(SINGLE_QUOTES, "'")
      .replace(DOUBLE_QUOTES, '"')
      .normalize("NFKC")
      .replace(HYPHENS, "-")
      .replaceAll(EM_DASH, "--")
      .replace(/\s+/g, " ")
      .trim()
  );
}

/** A command's short option keeps its case: `-d` and `-D` are different options. */
function foldCase(text: string): string {
  return text
    .split(" ")
    .map((word) => (SHORT_OPTION.test(word) ? word : word.toLowerCase()))
    .join(" ");
}

/** Keyboards substitute an en dash for either one hyphen or two. */
function listVariants(text: string): string[] {
  const normalized = normalizeText(text);
  return ["-", "--"].map((dash) => foldCase(normalized.replaceAll(EN_DASH, dash)));
}

/** A comma that can separate thousands is never read as a decimal comma: `1,000` is 1000. */
function normalizeNumber(number: string): string {
  if (NUMBER_WITH_THOUSANDS_COMMAS.test(number)) return number.replaceAll(",", "");
  if (NUMBER_WITH_DECIMAL_COMMA.test(number)) return number.replace(",", ".");
  return number;
}

/** Whether `input` equals one of `acceptedAnswers`, ignoring keyboard substitutions. */
export function isTypedAnswerAccepted(input: string, acceptedAnswers: readonly string[]): boolean {
  // Only the input's commas are reinterpreted: an accepted `1,2` is a list, not a number.
  const inputVariants = listVariants(input).flatMap((variant) => [
    variant,
    variant.replace(NUMBER_WITH_SEPARATORS, normalizeNumber),
  ]);
  return acceptedAnswers.flatMap(listVariants).some((answer) => inputVariants.includes(answer));
}
