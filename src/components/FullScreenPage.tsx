import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../hooks/useColors';
import {LAYOUT_STYLES, SPACING} from '../theme/layout';

/** A page without a header or a tab bar: centered content, with `footer` at the bottom. */
export function FullScreenPage({children, footer}: {children: ReactNode; footer: ReactNode}): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[LAYOUT_STYLES.fill, {backgroundColor: colors.background, paddingTop: insets.top}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.page, {paddingBottom: insets.bottom + SPACING.lg}]}
      >
        <View style={styles.body}>{children}</View>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl},
  body: {flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xl},
});
