/** Stems that generated letters must not spell. Changing the list changes some puzzles. */
export const BLOCKED_WORDS = `
  ANAL ANUS ARSE ASS BASTARD BITCH BOLLOCK BONER BOOB BUGGER BUTT CHINK CLIT COCK COON CRAP CUM
  CUNT DAGO DAMN DICK DILDO DYKE FAG FART FCK FUC FUK GOOK HELL HITLER HOMO HORNY JAP JIZZ KIKE KILL
  KKK KYS MILF NAZI NEGRO NIG NUDE ORGY PAKI PEDO PENIS PISS POO PORN PRICK PUBE PUSSY RAPE RAPIST
  RETARD SCUM SEMEN SEX SHAG SHIT SLAG SLUT SMUT SPAZ SPERM SPIC STFU SUCK TIT TRANNY TURD TWAT
  VAGINA WANK WHORE WOG WOP WTF
`
  .trim()
  .split(/\s+/);

const REVERSED_WORDS = BLOCKED_WORDS.map((word) => [...word].reverse().join(""));

// The lookahead also finds matches that overlap.
const BLOCKED_PATTERN = new RegExp(`(?=(${[...BLOCKED_WORDS, ...REVERSED_WORDS].join("|")}))`, "g");

/** The start and end offset of each blocked word in `text`, read forwards or backwards. */
export function findBlockedRanges(text: string): { start: number; end: number }[] {
  return [...text.matchAll(BLOCKED_PATTERN)].map(({ index, 1: word = "" }) => ({
    start: index,
    end: index + word.length,
  }));
}
