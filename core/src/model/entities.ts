import * as v from 'valibot';
import { assignmentFeedbackSchema } from './rows/assignmentFeedback';
import { drawingSchema } from './rows/drawing';
import { plotSchema } from './rows/plot';
import { propertySchema } from './rows/property';
import { repairTypeSchema } from './rows/repairType';
import { settlementItemSchema } from './rows/settlementItem';
import { rowFields } from './rows/shared';

export * from './rows/assignmentFeedback';
export * from './rows/drawing';
export * from './rows/plot';
export * from './rows/property';
export * from './rows/repairType';
export * from './rows/settlementItem';

const SCHEMAS = {
  repairType: repairTypeSchema,
  property: propertySchema,
  drawing: drawingSchema,
  plot: plotSchema,
  settlementItem: settlementItemSchema,
  assignmentFeedback: assignmentFeedbackSchema,
} as const;

export type Entity = keyof typeof SCHEMAS;
export type Row<E extends Entity = Entity> = v.InferOutput<(typeof SCHEMAS)[E]>;

export type RepairType = Row<'repairType'>;
export type Property = Row<'property'>;
export type Drawing = Row<'drawing'>;
export type Plot = Row<'plot'>;
export type SettlementItem = Row<'settlementItem'>;
export type AssignmentFeedback = Row<'assignmentFeedback'>;

/** A row, or part of one, as code that serves every entity sees it. */
export type Fields = Readonly<Record<string, unknown>>;

interface Traits<Field extends PropertyKey> {
  /** Deleting the parent takes the row along. Without one, the row is the company's. */
  parent?: { entity: Entity; field: Field };
  /** The field that names a stored file, which is kept for as long as the row is. */
  file?: Field;
  /** A device holds such rows only for its own properties, and all others for the company. */
  heldByProperty?: true;
  /** Fields that hold only for each other, and so are saved, merged and chosen as one. */
  together?: readonly Field[];
  /** Fields that are merged without telling anyone. */
  quiet?: readonly Field[];
  /** A save is sent even if it changes nothing, since the server counts it. */
  everySaveCounts?: true;
}

const TRAITS: { [E in Entity]: Traits<keyof Row<E>> } = {
  repairType: { together: ['shape', 'unit'], quiet: ['sortOrder', 'keyIndexes'] },
  property: {},
  drawing: {
    parent: { entity: 'property', field: 'propertyId' },
    file: 'imageRef',
    together: ['metresPerPixel', 'calibration'],
    quiet: ['sortOrder', 'calibration'],
  },
  plot: { parent: { entity: 'drawing', field: 'drawingId' }, heldByProperty: true },
  settlementItem: {
    parent: { entity: 'property', field: 'propertyId' },
    heldByProperty: true,
    together: ['unit', 'repairTypeId', 'factor', 'factorPer'],
    quiet: ['sortOrder', 'source', 'factorPer'],
  },
  assignmentFeedback: { quiet: ['repairTypeId', 'hits'], everySaveCounts: true },
};

/** Parents come before their children. */
export const ENTITIES = Object.keys(SCHEMAS) as Entity[];

function describe(entity: Entity) {
  const schema = SCHEMAS[entity];
  const entries: [string, v.GenericSchema][] = Object.entries(schema.entries);
  const defaults = entries.map(([field, rule]) => [field, v.getDefault(rule)] as const);
  return {
    ...(TRAITS[entity] as Traits<string>),
    schema,
    /** The fields that are edited, merged and compared. */
    content: entries.map(([field]) => field).filter((field) => !(field in rowFields)),
    defaults: Object.fromEntries(defaults.filter(([, value]) => value !== undefined)) as Fields,
    /** A row that has children is deleted whole with them, and no edit revives it. */
    children: ENTITIES.filter((child) => TRAITS[child].parent?.entity === entity),
  };
}

export const ENTITY_TABLE = Object.fromEntries(
  ENTITIES.map((entity) => [entity, describe(entity)]),
) as Record<Entity, ReturnType<typeof describe>>;

export const isEntity = (name: string): name is Entity => ENTITIES.includes(name as Entity);

export const hasChildren = (entity: Entity): boolean => ENTITY_TABLE[entity].children.length > 0;

export const isDeleted = (row: Fields | undefined): boolean => row?.deleted === true;

const textIn = (row: Fields, field: string | undefined): string | undefined =>
  field && typeof row[field] === 'string' ? row[field] : undefined;

export const parentIdOf = (entity: Entity, row: Fields) =>
  textIn(row, ENTITY_TABLE[entity].parent?.field);

export const fileOf = (entity: Entity, row: Fields) => textIn(row, ENTITY_TABLE[entity].file);

/** Gives a stored row the fields that were added to its schema since. */
export const withDefaults = <E extends Entity>(entity: E, row: Fields): Row<E> =>
  ({ ...ENTITY_TABLE[entity].defaults, ...row }) as Row<E>;
