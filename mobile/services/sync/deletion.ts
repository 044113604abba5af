import { currentReplica } from './current';

/** Call it before asking. The server refuses the deletion if plots arrive that were not counted. */
export function planDeletion(entity: 'property' | 'drawing', id: string) {
  const replica = currentReplica();
  const drawings = entity === 'property' ? replica.drawingsOf(id) : [{ id }];
  return {
    plotCount: drawings.reduce((sum, drawing) => sum + replica.plotsOf(drawing.id).length, 0),
    carryOut: () => replica.saveAll(entity, [{ id, deleted: true }]),
  };
}
