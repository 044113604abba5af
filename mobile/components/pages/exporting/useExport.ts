import { exportFileName, type ExportSheet } from '@repair-record/core';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { currentLanguage } from '@/locales';
import { ApiError } from '@/services/api/ApiError';
import { api } from '@/services/api/client';
import { runExportJob } from '@/services/api/exports';
import { reportFailure } from '@/services/crashReports';
import { shareSpreadsheet } from '@/services/platform/shareSpreadsheet';
import { currentReplica, syncNow } from '@/services/sync/current';
import { useAcceptOmissions } from './useAcceptOmissions';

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

/** Syncs, has the server make the file, and hands it over. Its result is the file's name. */
export function useExport(propertyId: string) {
  const [step, setStep] = useState<Step>({ name: 'syncing' });
  const acceptOmissions = useAcceptOmissions(propertyId);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function generate(choice: Choice): Promise<string | null> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setStep({ name: 'syncing' });
    await syncNow();
    if (signal.aborted || !(await acceptOmissions())) return null;
    // An upload may have ended while the question was open.
    if (currentReplica().waiting > 0) await syncNow();

    const property = currentReplica().property(propertyId);
    if (!property) throw new ApiError('not-found');
    const request = {
      propertyId,
      sheets: choice.sheets,
      drawingIds: chosenDrawingIds(currentReplica().drawingsOf(propertyId), choice),
      language: currentLanguage(),
      timeZone: getCalendars()[0]?.timeZone ?? undefined,
    };
    const ref = await runExportJob(request, signal, ({ status, progress }) =>
      setStep({ name: status === 'queued' ? 'queued' : 'running', fraction: progress }),
    );
    const onProgress = (fraction: number) => setStep({ name: 'downloading', fraction });
    onProgress(0);
    const name = exportFileName(property.name);
    await shareSpreadsheet(name, { client: api, ref, signal, onProgress });
    return name;
  }

  const mutation = useMutation({
    mutationFn: generate,
    onError: (error) => reportFailure('export', error),
  });
  function cancel() {
    running.current?.abort();
    mutation.reset();
  }
  return { ...mutation, step, cancel };
}
