import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { i18n } from '@/locales';
import { describeProblem } from '@/services/describeError';
import { discardKeptDraft } from '@/services/store/keptDrafts';
import { currentReplica, currentWorkspace } from '@/services/sync/current';
import type { KeptDraft } from '@/services/sync/orphanedDrafts';
import {
  deletedAround,
  offersChoice,
  plotsToPutBack,
  rowOf,
  takeOtherValue,
  type RefusalGroup,
} from '@/services/sync/refusals';
import type { Refusal } from '@/services/sync/replica/types';
import { confirmUnitChange } from '../repairTypes/questions';
import { confirmNewTotals } from '../scale/confirmScale';
import { askAndPutBack } from './askAndPutBack';
import { describeRefusal, placeOf } from './describeRefusal';
import { RestoreButton } from './RestoreButton';

export const confirmDismissal = (title: string): Promise<boolean> =>
  confirm({
    title,
    message: i18n.t('sync.dismissWarning'),
    action: i18n.t('sync.dismiss'),
    destructive: true,
  });

function Entry(props: { title: string; content: string; why: string; children: ReactNode }) {
  return (
    <Card>
      <Text weight="medium">{props.title}</Text>
      {!!props.content && (
        <Text selectable size="value" tone="secondaryText">
          {props.content}
        </Text>
      )}
      <Text size="value" tone="danger">
        {props.why}
      </Text>
      <Inline wrap>{props.children}</Inline>
    </Card>
  );
}

function RestoreAround({ id }: { id: string }) {
  const { t } = useTranslation();
  const isDrawing = !!currentReplica().latest('drawing', id)?.deleted;
  const takesProperty = !isDrawing || !!currentReplica().latest('drawing', id)?.deletedWith;
  return (
    <RestoreButton
      id={id}
      label={t(takesProperty ? 'sync.restoreProperty' : 'sync.restoreDrawing')}
    />
  );
}

const OTHER_VALUE: Record<string, 'sync.useMine' | 'sync.useTheirs' | undefined> = {
  overruled: 'sync.useMine',
  replaced: 'sync.useTheirs',
};

/** Another scale or unit changes totals, so it asks as its own screen does. */
async function agreesToTotals({ change: { entity, payload } }: Refusal): Promise<boolean> {
  const replica = currentReplica();
  const drawing = replica.drawing(payload.id);
  if (entity === 'drawing' && drawing && payload.metresPerPixel) {
    return confirmNewTotals(drawing, payload.metresPerPixel, replica.isReady(drawing.propertyId));
  }
  const type = replica.latest('repairType', payload.id);
  if (entity !== 'repairType' || !type || !payload.unit || payload.unit === type.unit) return true;
  return payload.shape !== type.shape || confirmUnitChange(type, payload.unit);
}

export function RefusedCard({ group }: { group: RefusalGroup }) {
  const { t } = useTranslation();
  const replica = currentReplica();
  const [first] = group;
  const { reason, change } = first;
  const description = describeRefusal(replica, group);
  const why = reason === 'not-found' ? t('sync.parentMissing') : describeProblem(reason);
  function dismiss() {
    // The next card's buttons move into this one's place.
    shieldLastTap();
    replica.dismiss(group);
  }
  if (offersChoice(first)) {
    return (
      <Entry {...description} why={why}>
        <Button
          look="outlined"
          label={t(OTHER_VALUE[reason] ?? 'sync.bringBack')}
          onPress={() => {
            shieldLastTap();
            takeOtherValue(replica, first, () => agreesToTotals(first)).catch(toastError);
          }}
        />
        <Button look="outlined" label={t('sync.keep')} onPress={dismiss} />
      </Entry>
    );
  }
  const deletedId =
    reason === 'parent-deleted' && deletedAround(replica, change.entity, rowOf(first));
  const holdsNoWork = reason === 'work-arrived' || reason === 'adjusted';
  return (
    <Entry {...description} why={why}>
      {!!deletedId && <RestoreAround id={deletedId} />}
      {plotsToPutBack(group).length > 0 && (
        <Button
          look={deletedId ? 'outlined' : 'filled'}
          label={t('sync.putBack')}
          onPress={() => askAndPutBack(replica, group).catch(toastError)}
        />
      )}
      <Button
        look="outlined"
        label={t('sync.dismiss')}
        onPress={async () =>
          (holdsNoWork || (await confirmDismissal(description.title))) && dismiss()
        }
      />
    </Entry>
  );
}

export function DraftCard({ drawingId, draft }: KeptDraft) {
  const { t } = useTranslation();
  const { replica, listDrafts } = currentWorkspace();
  const name = replica.latest('repairType', draft.repairTypeId)?.name ?? '';
  const title = `${t('sync.unfinished')} · ${name}`;
  const place = placeOf(replica, 'plot', { drawingId });
  async function dismiss() {
    if (!(await confirmDismissal(title))) return;
    await discardKeptDraft(drawingId);
    await listDrafts();
  }
  return (
    <Entry
      title={title}
      content={`${place}\n${t('sync.vertices', { count: draft.points.length })}`}
      why={describeProblem('parent-deleted')}
    >
      <RestoreAround id={drawingId} />
      <Button
        look="outlined"
        label={t('sync.dismiss')}
        onPress={() => dismiss().catch(toastError)}
      />
    </Entry>
  );
}
