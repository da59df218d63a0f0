import type { ReactNode } from 'react';

import { Section } from '@/components/common/Section';

import { IconList } from './IconList';

type ContentListProps = {
  title: string;
  /** Text at the right of the title. */
  detail?: string;
  descriptions: Record<'recipes' | 'customPaints' | 'tunings' | 'settings', string>;
};

export function ContentList({ title, detail, descriptions }: ContentListProps): ReactNode {
  return (
    <Section title={title} detail={detail}>
      <IconList
        items={[
          { icon: 'notebook-outline', label: 'Recipes', description: descriptions.recipes },
          { icon: 'water-outline', label: 'Custom paints', description: descriptions.customPaints },
          { icon: 'tune-variant', label: 'Remembered mixes', description: descriptions.tunings },
          { icon: 'cog-outline', label: 'Settings', description: descriptions.settings },
        ]}
      />
    </Section>
  );
}
