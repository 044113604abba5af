import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Fill, Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { sizes } from '@/constants/theme';
import { useDrawings } from '@/services/sync/hooks';
import { useUploads } from '@/services/sync/uploads';
import { DrawingTile } from './DrawingTile';
import { UploadTile } from './UploadTile';

export function DrawingGrid({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drawings = useDrawings(propertyId);
  const uploads = useUploads(propertyId);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(3, Math.max(1, Math.floor(width / fontScale / 250)));
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];
  return (
    <>
      <Inline>
        <Fill>
          <Text role="heading" weight="medium">
            {t('properties.drawings')}
          </Text>
        </Fill>
        <Button
          icon="plus"
          label={t('drawings.add')}
          onPress={() => navigation.navigate('AddDrawing', { propertyId })}
        />
      </Inline>
      {drawings.length + uploads.length === 0 && <EmptyState text={t('drawings.empty')} />}
      <View style={styles.grid}>
        {drawings.map((drawing) => (
          <View key={drawing.id} style={cell}>
            <DrawingTile drawing={drawing} />
          </View>
        ))}
        {uploads.map((upload) => (
          <View key={upload.id} style={cell}>
            <UploadTile upload={upload} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -sizes.gap / 2 },
  cell: { padding: sizes.gap / 2 },
});
