export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export interface ImperialHeight {
  feet: number | null;
  inches: number | null;
}

function splitInches(totalInches: number): ImperialHeight {
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Rounds to the nearest inch. */
export function convertFromCm(cm: number | null): ImperialHeight {
  if (cm === null) return { feet: null, inches: null };
  return splitInches(Math.round(cm / CM_PER_INCH));
}

/** Returns null if `feet` is missing or `inches` amounts to a foot. Missing `inches` count as 0. */
export function convertToCm({ feet, inches }: ImperialHeight): number | null {
  if (feet === null || (inches ?? 0) >= INCHES_PER_FOOT) return null;
  return Number(((feet * INCHES_PER_FOOT + (inches ?? 0)) * CM_PER_INCH).toFixed(1));
}

/** "5 ft 10 in" */
export function formatInches(totalInches: number): string {
  const { feet, inches } = splitInches(totalInches);
  return `${feet} ft ${inches} in`;
}
