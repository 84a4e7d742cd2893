const ROUND_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_CENTS = 10_000;

/** Returns the first round amount that is not below `largestCents`. Its half is round too. */
export function calculateAxisMaxCents(largestCents: number): number {
  const cents = Math.max(largestCents, MIN_AXIS_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(cents));
  return (ROUND_FACTORS.find((factor) => factor * magnitude >= cents) ?? 10) * magnitude;
}
