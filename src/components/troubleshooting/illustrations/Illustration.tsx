import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { RADII } from '@/components/common/theme';
import { useColors } from '@/components/common/useColors';
import type { FaultId } from '@/utils/troubleshooting/troubleCard';

import { CupBubbles, StillCup } from './cupDrawings';
import { SoftDot, Spiderwebbing } from './dotDrawings';
import { DRAWING_HEIGHT, DRAWING_WIDTH, type DrawingProps } from './drawing';
import { CloudyFinish, GlossFinish, OrangePeel } from './finishDrawings';
import { CleanNeedle, Cobwebbing, FineMist, TipDry } from './needleDrawings';
import { ClearNozzle, Clogging } from './nozzleDrawings';
import { EvenCoat, EvenLine, GrainyFinish, Runs, Spatter } from './sprayDrawings';

type IllustrationVariant = 'fault' | 'target';

const DRAWINGS: Record<FaultId, Record<IllustrationVariant, ComponentType<DrawingProps>>> = {
  tipDry: { fault: TipDry, target: CleanNeedle },
  spiderwebbing: { fault: Spiderwebbing, target: SoftDot },
  orangePeel: { fault: OrangePeel, target: GlossFinish },
  cobwebbing: { fault: Cobwebbing, target: FineMist },
  spatter: { fault: Spatter, target: EvenLine },
  grainyFinish: { fault: GrainyFinish, target: EvenCoat },
  runs: { fault: Runs, target: EvenCoat },
  clogging: { fault: Clogging, target: ClearNozzle },
  cupBubbles: { fault: CupBubbles, target: StillCup },
  cloudyFinish: { fault: CloudyFinish, target: GlossFinish },
};

type IllustrationProps = { faultId: FaultId; variant: IllustrationVariant };

// Memoized because a drawing computes its specks while rendering, which keeps them out of launch.
export const Illustration = memo(function Illustration({
  faultId,
  variant,
}: IllustrationProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const Drawing = DRAWINGS[faultId][variant];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        <Drawing color={variant === 'fault' ? colors.paint : colors.success} />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
