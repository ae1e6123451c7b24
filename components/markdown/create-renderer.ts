import { AstRenderer, renderRules, type RenderRules } from "react-native-markdown-display";

/**
 * Call it once per rule set. Given only `rules`, the library builds a renderer and its default
 * style sheet for every text, and the app's rules use none of those styles.
 */
export function createRenderer(rules: RenderRules): AstRenderer {
  return new AstRenderer({ ...renderRules, ...rules }, {});
}
