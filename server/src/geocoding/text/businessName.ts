import { joinWords, type Token } from "./tokenize";

/** Equal for "The Joe's Bar & Grill" and "joes bar and grill". */
export function getBusinessKey(tokens: Token[]): string {
  return joinWords(tokens[0]?.text === "the" ? tokens.slice(1) : tokens);
}
