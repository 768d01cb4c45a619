import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {RADIUS, SPACING} from '../theme/layout';

interface CardProps {
  children: ReactNode;
}

export function Card({children}: CardProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, styles.padded, {backgroundColor: colors.surface}]}>{children}</View>;
}

export function Separator(): ReactNode {
  const colors = useColors();
  return <View style={[styles.separator, {backgroundColor: colors.separator}]} />;
}

/** A card of rows with a separator between them. Each row sets its own padding. */
export function ListCard({children}: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface}]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Separator />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderCurve: 'continuous', overflow: 'hidden'},
  padded: {padding: SPACING.lg, gap: SPACING.md},
  separator: {height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg},
});
