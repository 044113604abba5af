import type { Entity } from '@repair-record/core';
import type { Replica } from './replica/Replica';
import type { Draft } from './replica/types';
import type { Workspace } from './workspace';

// It outlasts signing out, so that screens on their way out still have something to read.
let workspace: Workspace | undefined;

export function setCurrentWorkspace(opened: Workspace): void {
  workspace = opened;
}

export function currentWorkspace(): Workspace {
  if (!workspace) throw new Error('No member has signed in.');
  return workspace;
}

export const currentReplica = (): Replica => currentWorkspace().replica;

/** Shown at once, then stored and sent. A plot is given whole, any other row as changed fields. */
export const save = <E extends Entity>(entity: E, draft: Draft<E>): void =>
  saveAll(entity, [draft]);

export const saveAll = <E extends Entity>(entity: E, drafts: readonly Draft<E>[]): void =>
  currentReplica().saveAll(entity, drafts);

export const syncNow = (): Promise<{ refused: number }> => currentWorkspace().schedule.now();
