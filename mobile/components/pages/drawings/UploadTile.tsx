import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { toastError } from '@/components/common/overlays/toasts';
import { Progress } from '@/components/common/Progress';
import { Text } from '@/components/common/Text';
import { describeProblem } from '@/services/describeError';
import { isBadFile, type Upload } from '@/services/sync/UploadQueue';
import { discardUpload, retryUpload } from '@/services/sync/uploads';

export function UploadTile({ upload: { id, name, problem, progress } }: { upload: Upload }) {
  const { t } = useTranslation();
  return (
    <Card testID="upload" style={styles.tile}>
      <Text weight="medium">{name}</Text>
      {problem ? (
        <>
          <Inline>
            <Badge tone="waiting" label={t('drawings.uploading')} />
          </Inline>
          <Text size="value" tone="danger">
            {describeProblem(problem)}
          </Text>
        </>
      ) : (
        <Progress label={t('drawings.uploading')} fraction={progress ?? 0} />
      )}
      <Inline wrap style={styles.actions}>
        {!isBadFile(problem) && (
          <Button label={t('common.retry')} disabled={!problem} onPress={() => retryUpload(id)} />
        )}
        <Button
          look="danger"
          label={t(problem ? 'common.discard' : 'common.cancel')}
          onPress={() => discardUpload(id).catch(toastError)}
        />
      </Inline>
    </Card>
  );
}

// The buttons keep their places through a retry, so that a second tap never discards.
const styles = StyleSheet.create({ tile: { flexGrow: 1 }, actions: { marginTop: 'auto' } });
