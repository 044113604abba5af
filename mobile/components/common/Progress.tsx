import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { LiveText } from './LiveText';

/** A bar under what is being done. Without a `fraction`, the bar only shows activity. */
export function Progress({ label, fraction }: { label: string; fraction?: number }) {
  return (
    <View style={styles.group}>
      <LiveText size="value" tone="secondaryText" role="status">
        {label}
      </LiveText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 }, bar: { height: 4 } });
