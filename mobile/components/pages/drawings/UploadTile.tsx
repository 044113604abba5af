import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { describeProblem } from '@/services/describeError';
import type { Upload } from '@/services/sync/UploadQueue';
import { discardUpload, retryUpload } from '@/services/sync/uploads';

export function UploadTile({ upload: { id, name, problem } }: { upload: Upload }) {
  const { t } = useTranslation();
  return (
    <Card testID="upload" style={styles.tile}>
      <Badge tone="waiting" label={t('drawings.uploading')} />
      <Text weight="medium">{name}</Text>
      {problem && (
        <>
          <Text size="value" tone="danger">
            {describeProblem(problem)}
          </Text>
          <Inline wrap>
            <Button label={t('common.retry')} onPress={() => retryUpload(id)} />
            <Button
              look="danger"
              label={t('common.discard')}
              onPress={() => discardUpload(id).catch(toastError)}
            />
          </Inline>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'flex-start' } });
