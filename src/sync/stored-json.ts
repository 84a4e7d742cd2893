/** Returns undefined for a corrupt value, so that it cannot block the launch or other values. */
export function parseStoredJson<Value>(json: string): Value | undefined {
  try {
    return JSON.parse(json) as Value;
  } catch {
    return undefined;
  }
}
