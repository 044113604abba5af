import { StyleSheet } from 'react-native';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';

export function Detail({ label, value }: { label: string; value: string }) {
  return (
    <Inline wrap>
      <Text size="value" tone="secondaryText">
        {label}
      </Text>
      <Text size="value" style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
