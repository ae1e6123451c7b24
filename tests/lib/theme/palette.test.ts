import { PALETTES, parseHexColor } from "@/lib/theme/palette";

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"] as const)("the %s palette", (scheme) => {
  const colors = PALETTES[scheme];

  test.each(["foreground", "muted", "link", "success", "warning", "error"] as const)(
    "%s text has a contrast of 4.5 on a card",
    (name) => {
      expect(calculateContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("white text has a contrast of 4.5 on the primary fill", () => {
    expect(calculateContrast(colors.white, colors.primary)).toBeGreaterThanOrEqual(4.5);
  });
});
