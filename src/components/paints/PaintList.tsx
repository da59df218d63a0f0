import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconCircle } from '@/components/common/IconCircle';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { SearchField } from '@/components/common/SearchField';
import { useAppDispatch, useAppSelector } from '@/components/common/storeHooks';
import { Text } from '@/components/common/Text';
import { SCREEN_PADDING } from '@/components/common/theme';
import { buildPaintIndex, buildPaintSections } from '@/utils/paints/buildPaintSections';
import type { Paint } from '@/utils/paints/paint';
import { BUILT_IN_PAINTS } from '@/utils/paints/paintCatalog';
import { EMPTY_PAINT_FORM, type PaintFormValues } from '@/utils/paints/paintForm';
import { selectCustomPaints, selectHasUnloadedPaints } from '@/utils/store/paintsSlice';
import { loadPaints } from '@/utils/store/paintThunks';

import { PaintRow } from './PaintRow';

type PaintListProps = {
  query: string;
  selectedPaintId: string;
  onChangeQuery: (query: string) => void;
  onChoose: (paint: Paint) => void;
  onCreate: (initialValues: PaintFormValues) => void;
  onShowDetails: (paint: Paint) => void;
};

export function PaintList({
  query,
  selectedPaintId,
  onChangeQuery,
  onChoose,
  onCreate,
  onShowDetails,
}: PaintListProps): ReactNode {
  const dispatch = useAppDispatch();
  const customPaints = useAppSelector(selectCustomPaints);
  const hasUnloadedPaints = useAppSelector(selectHasUnloadedPaints);
  const recentPaintIds = useAppSelector((state) => state.history.recentPaintIds);
  const index = useMemo(
    () => buildPaintIndex([...BUILT_IN_PAINTS, ...customPaints]),
    [customPaints],
  );
  const sections = buildPaintSections(index, query, recentPaintIds);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search brand or line"
          value={query}
          onChangeText={onChangeQuery}
        />
        {hasUnloadedPaints && (
          <Banner
            message="Some of your own paints or tunings couldn't be read. They are still stored."
            action={{ label: 'Retry', onPress: () => dispatch(loadPaints()) }}
          />
        )}
      </View>
      {sections.length === 0 ? (
        <EmptyState
          illustration={<IconCircle icon="magnify" />}
          title="No matching paint"
          message={`“${query.trim()}” isn't in the list yet. Add it as your own paint.`}
        >
          <Button
            icon="plus"
            label="Add this paint"
            onPress={() => onCreate({ ...EMPTY_PAINT_FORM, brand: query.trim() })}
          />
        </EmptyState>
      ) : (
        <>
          <SectionList
            sections={sections}
            initialNumToRender={24}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            renderSectionHeader={({ section }) => (
              <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.brand}>
                {section.title}
              </Text>
            )}
            renderItem={({ item: paint, section }) => (
              <PaintRow
                paint={paint}
                showsBrand={section.isRecent}
                isSelected={paint.id === selectedPaintId}
                onChoose={onChoose}
                onShowDetails={onShowDetails}
              />
            )}
          />
          <ScreenFooter>
            <Button
              variant="secondary"
              icon="plus"
              label="Add custom paint"
              onPress={() => onCreate(EMPTY_PAINT_FORM)}
            />
          </ScreenFooter>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  brand: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16 },
});
