import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { toastProblem } from '@/components/common/overlays/toasts';
import { Touchable } from '@/components/common/Touchable';
import { describeProblem } from '@/services/describeError';
import { useObservable } from '@/services/observable';
import { currentWorkspace } from '@/services/sync/current';
import { useReplica, useWaiting } from '@/services/sync/hooks';
import { offersChoice } from '@/services/sync/refusals';

/** For headers: what has not reached the server. A problem leads to Settings. */
export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaiting();
  const drafts = useObservable(currentWorkspace().orphanedDrafts);
  const refused = useReplica((replica) => replica.refused().length) + drafts.length;
  const hasChoices = useReplica((replica) => replica.refused().some(offersChoice));
  const problems = hasChoices || drafts.length > 0 ? 'sync.toCheck' : 'sync.refused';
  const writeFailed = useReplica((replica) => replica.writeFailed);
  useEffect(() => {
    if (writeFailed) toastProblem(describeProblem('device-storage-failed'));
  }, [writeFailed]);
  return (
    <>
      {(writeFailed || refused > 0) && (
        <Touchable
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
          style={styles.problem}
        >
          <Badge
            tone="danger"
            label={writeFailed ? t('sync.notSaved') : t(problems, { count: refused })}
          />
        </Touchable>
      )}
      {waiting > 0 && <Badge tone="waiting" label={t('sync.toSend', { count: waiting })} />}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', alignItems: 'center' },
});
