/** Returns undefined for text that is not JSON. */
export function parseJson<Value>(json: string): Value | undefined {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
