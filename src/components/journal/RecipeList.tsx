import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconCircle } from '@/components/common/IconCircle';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl, type SegmentOption } from '@/components/common/SegmentedControl';
import { useAppDispatch, useAppSelector, useSetting } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { SCREEN_PADDING } from '@/components/common/theme';
import { useChangeAnnouncement } from '@/components/common/useChangeAnnouncement';
import { searchEntries, type JournalEntry } from '@/utils/recipes/journalEntry';
import type { Recipe } from '@/utils/recipes/recipe';
import type { JournalSort } from '@/utils/settings/settings';
import { selectSortedEntries } from '@/utils/store/journalSlice';
import { settingsChanged } from '@/utils/store/settingsSlice';
import { formatCount } from '@/utils/text/formatCount';

import { RecipeRow } from './RecipeRow';

const SORT_OPTIONS: SegmentOption<JournalSort>[] = [
  { value: 'date', label: 'Date' },
  { value: 'name', label: 'Name' },
];

type RecipeListProps = {
  onSelect: (recipe: Recipe) => void;
};

export function RecipeList({ onSelect }: RecipeListProps): ReactNode {
  const dispatch = useAppDispatch();
  const sort = useSetting('journalSort');
  const entries = useAppSelector((state) => selectSortedEntries(state, sort));
  const [query, setQuery] = useState('');
  // The search starts over when a recipe is added, so that it cannot hide that recipe.
  const [knownEntryCount, setKnownEntryCount] = useState(entries.length);
  if (entries.length !== knownEntryCount) setKnownEntryCount(entries.length);
  if (entries.length > knownEntryCount) setQuery('');

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);
  const countText = formatCount(matches.length, 'recipe');
  useChangeAnnouncement(countText);
  const listRef = useRef<FlashListRef<JournalEntry>>(null);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [deferredQuery, sort],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search recipes, paints, colors"
          value={query}
          onChangeText={setQuery}
        />
        <View style={styles.sortRow}>
          <Text variant="label" color="onSurfaceVariant" style={styles.count}>
            {countText}
          </Text>
          <View style={styles.sort}>
            <SegmentedControl
              label="Sort by"
              options={SORT_OPTIONS}
              value={sort}
              onChange={(journalSort) => dispatch(settingsChanged({ journalSort }))}
            />
          </View>
        </View>
      </View>
      {matches.length === 0 ? (
        <EmptyState
          illustration={<IconCircle icon="magnify" />}
          title="No matching recipes"
          message="Try a recipe name, a paint, a color or a word from your notes."
        >
          <Button variant="secondary" label="Show all recipes" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RecipeRow recipe={item.recipe} onPress={onSelect} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  sortRow: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingHorizontal: 4 },
  sort: { width: 152 },
  list: { paddingHorizontal: SCREEN_PADDING },
});
