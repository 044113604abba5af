import { exportFileName, type ExportSheet } from '@repair-record/core';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { confirm } from '@/components/common/overlays/confirm';
import { useLeaveSignal } from '@/components/common/useLeaveSignal';
import { currentLanguage, i18n } from '@/locales';
import { ApiError, hasCode } from '@/services/api/ApiError';
import { downloadExport, runExportJob } from '@/services/api/exports';
import { reportFailure } from '@/services/crashReports';
import { shareSpreadsheet } from '@/services/platform/shareSpreadsheet';
import { currentReplica, syncNow } from '@/services/sync/current';

export interface Choice {
  sheets: ExportSheet[];
  /** Kept as those left out, so that a drawing that arrives meanwhile is included. */
  omittedDrawingIds: string[];
}

interface Step {
  name: 'syncing' | 'queued' | 'running' | 'downloading';
  fraction?: number;
}

export const chosenDrawingIds = (drawings: readonly { id: string }[], choice: Choice): string[] =>
  choice.sheets.includes('drawings')
    ? drawings.map(({ id }) => id).filter((id) => !choice.omittedDrawingIds.includes(id))
    : [];

/** Also those that an earlier sync had refused, until the member dismisses them. */
async function acceptRefusals(): Promise<boolean> {
  const count = currentReplica().refused().length;
  if (count === 0) return true;
  return confirm({
    title: i18n.t('exporting.refused', { count }),
    message: i18n.t('exporting.refusedDetail'),
    action: i18n.t('exporting.exportAnyway'),
  });
}

/** Syncs, has the server make the file, and hands it over. Its result is the file's name. */
export function useExport(propertyId: string) {
  const [step, setStep] = useState<Step>({ name: 'syncing' });
  const leaveSignal = useLeaveSignal();

  async function generate(choice: Choice): Promise<string | null> {
    const signal = leaveSignal();
    setStep({ name: 'syncing' });
    await syncNow();
    if (signal.aborted || !(await acceptRefusals())) return null;

    const property = currentReplica().property(propertyId);
    if (!property) throw new ApiError('not-found');
    const request = {
      propertyId,
      sheets: choice.sheets,
      drawingIds: chosenDrawingIds(currentReplica().drawingsOf(propertyId), choice),
      language: currentLanguage(),
      timeZone: getCalendars()[0]?.timeZone ?? undefined,
    };
    const fileRef = await runExportJob(request, signal, ({ status, progress }) =>
      setStep({ name: status === 'queued' ? 'queued' : 'running', fraction: progress }),
    );
    setStep({ name: 'downloading', fraction: 1 });
    const name = exportFileName(property.name);
    await shareSpreadsheet(name, await downloadExport(fileRef, signal));
    return name;
  }

  const mutation = useMutation({
    mutationFn: generate,
    onError(error) {
      if (!hasCode(error, 'offline')) reportFailure('export', error);
    },
  });
  return { ...mutation, step };
}
