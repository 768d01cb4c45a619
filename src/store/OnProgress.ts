/** Receives the completed share of an operation, from 0 to 1. The values never decrease. */
export type OnProgress = (fraction: number) => void;
