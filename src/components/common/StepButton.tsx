import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { RADII, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

type StepButtonProps = {
  icon: 'minus' | 'plus';
  label: string;
  isDisabled: boolean;
  onStep: () => void;
};

/** Calls `onStep` once per press, and repeatedly while held. */
export function StepButton({ icon, label, isDisabled, onStep }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  disabled: { opacity: 0.35 },
}));
