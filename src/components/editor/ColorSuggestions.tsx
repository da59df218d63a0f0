import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/components/common/createThemedStyles';
import { Section } from '@/components/common/Section';
import { useAppSelector } from '@/components/common/storeHooks';
import { Swatch } from '@/components/common/Swatch';
import { Text } from '@/components/common/Text';
import { RADII, TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { useJournalStatus } from '@/components/journal/useJournalStatus';
import {
  collectColorSuggestions,
  searchColorSuggestions,
  type ColorSuggestion,
} from '@/utils/recipes/colorSuggestions';
import { selectSortedEntries } from '@/utils/store/journalSlice';

type ColorSuggestionsProps = { query: string; onSelect: (color: ColorSuggestion) => void };

export function ColorSuggestions({ query, onSelect }: ColorSuggestionsProps): ReactNode {
  const styles = useStyles();
  const status = useJournalStatus();
  const entries = useAppSelector((state) => selectSortedEntries(state, 'date'));
  const suggestions = useMemo(
    () => collectColorSuggestions(entries.flatMap(({ recipe }) => recipe.layers)),
    [entries],
  );
  const matches = searchColorSuggestions(suggestions, query);
  if (status !== 'loaded' || matches.length === 0) return null;

  return (
    <Section title="From your recipes">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {matches.map((color) => (
          <Touchable
            key={color.name}
            aria-label={`Use ${color.name}`}
            onPress={() => onSelect(color)}
            style={styles.chip}
          >
            <Swatch colors={[color]} size={24} />
            <Text variant="caption">{color.name}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { gap: 8 },
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
