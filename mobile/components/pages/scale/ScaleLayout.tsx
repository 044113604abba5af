import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { useLandscape } from '@/components/layout/useLandscape';
import { sizes } from '@/constants/theme';

const PANEL = 380;

interface Props {
  viewer: ReactNode;
  children: ReactNode;
  action: ReactNode;
}

/** The panel's size ignores what it says, so the drawing never shifts under a finger. */
export function ScaleLayout({ viewer, children, action }: Props) {
  const landscape = useLandscape();
  const flexBasis = PANEL * useWindowDimensions().fontScale;
  return (
    <View style={[styles.page, landscape && styles.columns]}>
      <Card style={styles.viewer}>{viewer}</Card>
      <Card style={[{ flexBasis }, landscape ? styles.beside : styles.below]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
          {children}
        </ScrollView>
        {action}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: sizes.gap, gap: sizes.gap },
  columns: { flexDirection: 'row' },
  viewer: { flex: 1, padding: 0, overflow: 'hidden' },
  beside: { maxWidth: '45%' },
  below: { maxHeight: '60%' },
  form: { gap: sizes.gap },
});
