import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { startCrashReports } from '../crashReports';
import { currentWorkspace } from '../sync/current';
import { useSession } from './hooks';
import { restoreLanguage } from './language';
import { persistQueries, queryClient } from './queries';
import { resumeSession } from './session';

startCrashReports();

export function SessionProvider({ children }: { children: ReactNode }) {
  const ready = useSession().status === 'ready';
  useEffect(() => void restoreLanguage().then(resumeSession), []);
  useEffect(() => (ready ? persistQueries(currentWorkspace().scope) : undefined), [ready]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
