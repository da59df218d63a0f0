import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { createThemedStyles } from '@/components/common/createThemedStyles';
import { RADII, SCREEN_PADDING } from '@/components/common/theme';

import { THUMBNAIL_SIZE } from './RecipeRow';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

export function JournalSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading recipes" style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.block, styles.thumbnail]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.caption]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  block: { borderRadius: RADII.control, backgroundColor: colors.surfaceVariant },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  lines: { flex: 1, gap: 12 },
  title: { width: '70%', height: 14 },
  caption: { width: '45%', height: 10 },
}));
