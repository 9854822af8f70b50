export type UnsaltedPair = [saltedFdcId: number, unsaltedFdcId: number];

/** Survey foods cooked with salt, each with the SR Legacy record of the same food without it. */
export const UNSALTED_PAIRS: UnsaltedPair[] = [
  [2708408, 168878], // Rice, white
  [2708357, 169737], // Pasta
  [2708356, 168914], // Rice noodles
];
