import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { startCrashReports } from '../crashReports';
import { restoreLanguage } from './language';
import { queryClient } from './queries';
import { resumeSession } from './session';

startCrashReports();

/** It owns nothing, since Android mounts it again when the text size changes. */
export function SessionProvider({ children }: { children: ReactNode }) {
  useEffect(() => void restoreLanguage().then(resumeSession), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
