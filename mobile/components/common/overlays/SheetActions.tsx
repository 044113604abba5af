import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Inline } from '../Inline';

interface Props {
  action: string;
  onAction: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
}

export function SheetActions({ action, onAction, onCancel, destructive, busy }: Props) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button
        large
        look="outlined"
        label={t('common.cancel')}
        disabled={busy}
        onPress={onCancel}
        style={styles.half}
      />
      <Button
        large
        look={destructive ? 'danger' : 'filled'}
        label={action}
        busy={busy}
        onPress={onAction}
        style={styles.half}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, paddingHorizontal: 8 } });
