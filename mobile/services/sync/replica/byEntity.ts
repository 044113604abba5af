import { ENTITIES, type Entity } from '@repair-record/core';

export const mapsByEntity = <Value>() =>
  Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])) as Record<
    Entity,
    Map<string, Value>
  >;
