import type * as v from 'valibot';
import { assignmentFeedbackSchema } from './rows/assignmentFeedback';
import { drawingSchema } from './rows/drawing';
import { plotSchema } from './rows/plot';
import { propertySchema } from './rows/property';
import { repairTypeSchema } from './rows/repairType';
import { settlementItemSchema } from './rows/settlementItem';

export * from './rows/assignmentFeedback';
export * from './rows/drawing';
export * from './rows/plot';
export * from './rows/property';
export * from './rows/repairType';
export * from './rows/settlementItem';

/** Parents come before their children. */
export const ENTITY_SCHEMAS = {
  repairType: repairTypeSchema,
  property: propertySchema,
  drawing: drawingSchema,
  plot: plotSchema,
  settlementItem: settlementItemSchema,
  assignmentFeedback: assignmentFeedbackSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export const ENTITIES = Object.keys(ENTITY_SCHEMAS) as Entity[];

/** The server adds `companyId` and `createdBy` to each row that it sends. */
export type Row<E extends Entity = Entity> = v.InferOutput<(typeof ENTITY_SCHEMAS)[E]>;

export type RepairType = Row<'repairType'>;
export type Property = Row<'property'>;
export type Drawing = Row<'drawing'>;
export type Plot = Row<'plot'>;
export type SettlementItem = Row<'settlementItem'>;
export type AssignmentFeedback = Row<'assignmentFeedback'>;
