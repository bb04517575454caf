const SCRIPT_DIGITS = { superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹', subscript: '₀₁₂₃₄₅₆₇₈₉' };

/**
 * React Native cannot raise or lower text, and a footnote number on the baseline would change the
 * figure before it. Returns `text` with Unicode script digits, or null if it holds no digit.
 */
export function toScriptText(text: string, script: keyof typeof SCRIPT_DIGITS): string | null {
  if (!/\d/.test(text)) return null;
  return text.replace(/\d/g, (digit) => SCRIPT_DIGITS[script].charAt(Number(digit)));
}
