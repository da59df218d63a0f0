import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

type ColumnsProps = PropsWithChildren<{ minColumnWidth?: number }>;

/** Lays out `children` in equal columns, and stacks them when the width or font scale requires. */
export function Columns({ minColumnWidth = 136, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { width: minColumnWidth * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1, flexShrink: 1 },
});
