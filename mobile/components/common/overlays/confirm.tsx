import type { ReactNode } from 'react';
import { i18n } from '@/locales';
import { Text } from '../Text';
import { SheetActions } from './SheetActions';
import { presentSheet } from './sheets';

interface Question {
  title: string;
  message?: string;
  details?: ReactNode;
  action: string;
  destructive?: boolean;
}

export async function confirm({
  title,
  message,
  details,
  action,
  destructive,
}: Question): Promise<boolean> {
  const answer = await presentSheet<true>(title, (close) => (
    <>
      {!!message && <Text>{message}</Text>}
      {details}
      <SheetActions
        action={action}
        destructive={destructive}
        onAction={() => close(true)}
        onCancel={() => close()}
      />
    </>
  ));
  return answer ?? false;
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    action: i18n.t('common.discard'),
    destructive: true,
  });
