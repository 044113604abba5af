import type { Property, Row } from '@repair-record/core';
import { useReplica } from './sync/hooks';

const latestOf = (rows: readonly Row[]) =>
  rows.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');

/** When the property, or anything in it, last changed. */
export const useLastEdit = ({ id, updatedAt }: Property): string =>
  useReplica((replica) => {
    const drawings = replica.drawingsOf(id);
    return [
      latestOf(drawings),
      latestOf(replica.settlementItemsOf(id)),
      ...drawings.map((drawing) => replica.lastPlotEditOf(drawing.id)),
    ].reduce((latest, time) => (time > latest ? time : latest), updatedAt);
  });
