import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Photo } from '@/utils/recipes/recipe';

type PhotoPagerProps = {
  photos: readonly Photo[];
  photoIndex: number;
  onChangeIndex: (photoIndex: number) => void;
  renderPhoto: (photo: Photo, index: number) => ReactNode;
};

/** Fills its parent with one photo at a time. */
export function PhotoPager({
  photos,
  photoIndex,
  onChangeIndex,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);

  return (
    <ScrollView
      // Android applies a pending scroll only when the scroll view itself is laid out.
      key={pageWidth}
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: photoIndex * pageWidth, animated: false })
      }
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
        if (photos[index]) onChangeIndex(index);
      }}
      style={styles.pager}
    >
      {photos.map((photo, index) => (
        <View key={photo.fileName} style={[styles.page, { width: pageWidth }]}>
          {renderPhoto(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { height: '100%' },
});
