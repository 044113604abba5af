import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { cardStyle } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours } from '@/constants/theme';

interface Props {
  page: number;
  /** Undefined while it loads, and null if there is none. */
  thumbnail: string | null | undefined;
  chosen: boolean;
  onToggle: () => void;
}

export function PageTile({ page, thumbnail, chosen, onToggle }: Props) {
  const { t } = useTranslation();
  const label = t('pdf.page', { page });
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={chosen}
      onPress={onToggle}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View style={styles.preview}>
        {thumbnail === undefined && <ActivityIndicator color={colours.primary} />}
        {thumbnail === null && (
          <Text size="label" tone="secondaryText">
            {t('pdf.noPreview')}
          </Text>
        )}
        {!!thumbnail && (
          <Image
            source={thumbnail}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Inline>
        <Icon
          name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={chosen ? 'primary' : 'secondaryText'}
        />
        <Text size="value">{label}</Text>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...cardStyle, padding: 8, gap: 8, borderWidth: 2, borderColor: colours.card },
  chosen: { borderColor: colours.primary },
  preview: {
    aspectRatio: Math.SQRT2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.track,
  },
});
