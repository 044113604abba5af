import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function EmptyState({ text }: { text: string }) {
  return (
    <Text tone="secondaryText" style={styles.line}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center', padding: 24 } });
