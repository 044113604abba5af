import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Fill, Inline } from '@/components/common/Inline';
import { Progress } from '@/components/common/Progress';

interface Props {
  label: string;
  fraction: number | undefined;
  onCancel: () => void;
}

/** Work that waits on the server, and can be given up. */
export function Transfer({ label, fraction, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Fill>
        <Progress label={label} fraction={fraction} />
      </Fill>
      <Button look="outlined" label={t('common.cancel')} onPress={onCancel} />
    </Inline>
  );
}
