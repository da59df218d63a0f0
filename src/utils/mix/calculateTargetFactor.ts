import { Fraction } from 'fraction.js';

import { convertToFraction } from './convertToFraction';
import type { MixSetup, NozzleSize, Thinner } from './mixInput';

// Every constant in this file is part of the storage format: a saved recipe stores only its inputs,
// so a changed constant changes its drops.

const NOZZLE_FACTORS: Record<NozzleSize, string> = {
  0.15: '1.35',
  0.18: '1.29',
  0.2: '1.25',
  0.25: '1.15',
  0.28: '1.06',
  0.3: '1',
  0.35: '0.95',
  0.4: '0.9',
  0.45: '0.85',
  0.5: '0.8',
};

const THINNER_FACTORS: Record<Thinner, string> = {
  brand: '1',
  water: '1.1',
  ipa: '0.9',
  lacquer: '0.85',
};

function calculatePressureFactor(psi: number): Fraction {
  return new Fraction(25 - psi).mul('0.01').add(1);
}

function calculateEnvironmentFactor({ tempC, humidityPct }: MixSetup): Fraction {
  const temperatureFactor = convertToFraction(tempC).sub(21).mul('0.005').add(1);
  const humidityFactor = new Fraction(50 - humidityPct).mul('0.002').add(1);
  return temperatureFactor.mul(humidityFactor);
}

/** Returns v × n × p × t × e. */
export function calculateUncorrectedFactor(setup: MixSetup): Fraction {
  return convertToFraction(setup.paintSnapshot.viscosity)
    .mul(NOZZLE_FACTORS[setup.nozzleMm])
    .mul(calculatePressureFactor(setup.psi))
    .mul(THINNER_FACTORS[setup.thinner])
    .mul(setup.envOn ? calculateEnvironmentFactor(setup) : 1);
}

/** Returns F, the volume of finished mix per volume of paint that `setup` calls for. */
export function calculateTargetFactor(setup: MixSetup): Fraction {
  const { correctionFactor } = setup.paintSnapshot;
  const uncorrectedFactor = calculateUncorrectedFactor(setup);
  if (correctionFactor === undefined) return uncorrectedFactor;

  // correctionFactor is a rounded quotient. Converting the product cancels its rounding error.
  return convertToFraction(uncorrectedFactor.valueOf() * correctionFactor);
}
