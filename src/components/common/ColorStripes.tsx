import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

type ColorStripesProps = {
  swatches: readonly string[];
  /** The horizontal run of a stripe edge, as a percentage of the width. */
  slant: number;
};

/** Fills its parent with one slanted stripe per swatch. */
export function ColorStripes({ swatches, slant }: ColorStripesProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {swatches.map((swatch, index) => {
        const left = index === 0 ? -slant : (100 * index) / swatches.length;
        const points = `${left + slant / 2},0 200,0 200,100 ${left - slant / 2},100`;
        return <Polygon key={index} points={points} fill={swatch} />;
      })}
    </Svg>
  );
}
