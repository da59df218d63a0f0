export const PRESSURE_UNITS = ['psi', 'bar', 'MPa'] as const;

export type PressureUnit = (typeof PRESSURE_UNITS)[number];

const BAR_PER_PSI = 0.0689476;

/** `fractionDigits` is the least precision at which every psi step changes the displayed value. */
const CONVERSIONS: Record<PressureUnit, { unitsPerPsi: number; fractionDigits: number }> = {
  psi: { unitsPerPsi: 1, fractionDigits: 0 },
  bar: { unitsPerPsi: BAR_PER_PSI, fractionDigits: 2 },
  MPa: { unitsPerPsi: BAR_PER_PSI / 10, fractionDigits: 3 },
};

/** Returns "20 psi", "1.38 bar" or "0.138 MPa". */
export function formatPressure(psi: number, unit: PressureUnit): string {
  const { unitsPerPsi, fractionDigits } = CONVERSIONS[unit];
  return `${(psi * unitsPerPsi).toFixed(fractionDigits)} ${unit}`;
}

/** Returns the reading shown beside `leadingUnit`: "1.4 bar" beside psi, otherwise "20 psi". */
export function formatSecondaryPressure(psi: number, leadingUnit: PressureUnit): string {
  return leadingUnit === 'psi'
    ? `${(psi * BAR_PER_PSI).toFixed(1)} bar`
    : formatPressure(psi, 'psi');
}
