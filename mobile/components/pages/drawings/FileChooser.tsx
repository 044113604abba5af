import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import type { PickedFile } from '@/services/api/files';
import { isAccessDenied, pickDocument, pickPhoto } from '@/services/platform/pickers';

export function FileChooser({
  file,
  onPick,
}: {
  file?: PickedFile;
  onPick: (file: PickedFile) => void;
}) {
  const { t } = useTranslation();
  const [denied, setDenied] = useState(false);

  const pickWith = (picker: typeof pickDocument) => async () => {
    setDenied(false);
    try {
      const picked = await picker();
      if (picked) onPick(picked);
    } catch (error) {
      if (isAccessDenied(error)) setDenied(true);
      else toastError(error);
    }
  };

  return (
    <Card>
      <Inline wrap>
        <Button
          look={file ? 'outlined' : 'filled'}
          icon="file-outline"
          label={t('drawings.chooseFile')}
          onPress={pickWith(pickDocument)}
        />
        <Button
          look="outlined"
          icon="image-outline"
          label={t('drawings.choosePhoto')}
          onPress={pickWith(pickPhoto)}
        />
      </Inline>
      <Text size="value" tone="secondaryText">
        {file?.name || t('drawings.formats')}
      </Text>
      {denied && (
        <Notice text={t('drawings.accessDenied')}>
          <Button
            look="outlined"
            label={t('drawings.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
    </Card>
  );
}
