export function toCents(euros: number): number {
  return Math.round(euros * 100);
}

export function toEuros(cents: number): number {
  return cents / 100;
}

/** Unrounded, and `null` without a harvest. */
export function eurosPerKg(cents: number, kg: number): number | null {
  return kg > 0 ? toEuros(cents) / kg : null;
}
