import type { PropsWithChildren, ReactNode } from 'react';

import { IconCircle } from '@/components/common/IconCircle';
import type { ErrorText } from '@/utils/backup/describeError';

import { StepLayout } from './StepLayout';

type ErrorStepProps = PropsWithChildren<{ text: ErrorText }>;

/** `children` are the buttons that lead onward. */
export function ErrorStep({ text, children }: ErrorStepProps): ReactNode {
  return (
    <StepLayout
      illustration={<IconCircle icon="alert-outline" color="warning" />}
      title={text.title}
      message={text.message}
      actions={children}
    />
  );
}
