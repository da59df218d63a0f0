import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useAppDispatch } from '@/components/common/storeHooks';
import { measureStorage, type StorageUsage } from '@/utils/store/measureStorage';
import { formatByteCount } from '@/utils/text/formatByteCount';
import { formatCount } from '@/utils/text/formatCount';

function formatUsage({ recipeCount, byteCount }: StorageUsage): string {
  return `${formatCount(recipeCount, 'recipe')} · ${formatByteCount(byteCount)}`;
}

export function StorageUsageRow(): ReactNode {
  const dispatch = useAppDispatch();
  const [detail, setDetail] = useState('Measuring…');

  useFocusEffect(
    useCallback(() => {
      dispatch(measureStorage())
        .then((usage) => setDetail(formatUsage(usage)))
        .catch(() => setDetail("Couldn't measure"));
    }, [dispatch]),
  );

  return <ListRow label="Storage used" detail={detail} />;
}
