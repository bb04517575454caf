/** A join is exact only with one candidate, so none and several both give null. */
export function getSoleElement<Element>(candidates: Element[]): Element | null {
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
