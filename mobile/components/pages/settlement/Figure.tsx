import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common/Text';

interface Props {
  label: string;
  text: string;
  testID?: string;
  bold?: boolean;
}

const WIDTH = 88;

/** A number under its label. It widens with the text size, and never breaks the number. */
export function Figure({ label, text, testID, bold }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.figure, { minWidth: WIDTH * fontScale }]}>
      <Text size="label" tone="secondaryText" style={styles.right}>
        {label}
      </Text>
      <Text testID={testID} weight={bold ? 'bold' : 'regular'} style={styles.right}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' }, right: { textAlign: 'right' } });
