import { Query } from 'firebase-admin/firestore';

import deployedConfiguration from '../../firestore.indexes.json';

/*
 * The emulator serves every query, so this module applies Firestore's index rules itself. An index
 * is a list of segments, and a segment is `<field path> <ASCENDING | DESCENDING | CONTAINS>`.
 */

const DOCUMENT_ID_PATH = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const CONTAINS_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

function formatSegment({ fieldPath, order, arrayConfig }) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

function listFilters({ compositeFilter, fieldFilter, unaryFilter }) {
  if (compositeFilter?.op === 'OR') throw new Error('OR filters are not supported');
  if (compositeFilter) return compositeFilter.filters.flatMap(listFilters);
  const { field, op } = fieldFilter ?? unaryFilter;
  return field.fieldPath === DOCUMENT_ID_PATH ? [] : [{ fieldPath: field.fieldPath, op }];
}

/** Returns `orderBy` with the implicit order of `inequalityPaths`, without a redundant id order. */
function listSortSegments(orderBy, inequalityPaths) {
  const orders = orderBy.map(({ field, direction }) => ({ ...field, order: direction }));
  const implicitOrder = orders.at(-1)?.order ?? 'ASCENDING';
  for (const fieldPath of [...inequalityPaths].sort()) {
    if (orders.some((order) => order.fieldPath === fieldPath)) continue;
    orders.push({ fieldPath, order: implicitOrder });
  }
  // Every index ends with the document id, in the direction of its last field.
  const idSegment = `${DOCUMENT_ID_PATH} ${orders.at(-2)?.order ?? 'ASCENDING'}`;
  return orders.map(formatSegment).filter((segment) => segment !== idSegment);
}

function getQueryShape({ from: [source], where, orderBy = [] }) {
  const filterSegments = [];
  const inequalityPaths = [];
  for (const { fieldPath, op } of where ? listFilters(where) : []) {
    if (EQUALITY_OPERATORS.includes(op)) filterSegments.push(`${fieldPath} ASCENDING`);
    else if (CONTAINS_OPERATORS.includes(op)) filterSegments.push(`${fieldPath} CONTAINS`);
    else inequalityPaths.push(fieldPath);
  }
  return {
    collectionId: source.collectionId,
    scope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    filterSegments,
    sortSegments: listSortSegments(orderBy, inequalityPaths),
  };
}

/** A field inherits the override of its nearest parent map, or else that of the wildcard. */
function listSingleFieldIndexes(overrides, fieldPath) {
  const names = fieldPath.split('.');
  const nearestFirstPaths = names.map((_, index) => names.slice(0, names.length - index).join('.'));
  const override = [...nearestFirstPaths, '*']
    .map((path) => overrides.find((candidate) => candidate.fieldPath === path))
    .find(Boolean);
  return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

function listIndexes({ collectionId, scope, filterSegments, sortSegments }, configuration) {
  const isInCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  const overrides = configuration.fieldOverrides.filter(isInCollection);
  const singleFieldIndexes = [...filterSegments, ...sortSegments].flatMap((segment) =>
    listSingleFieldIndexes(overrides, segment.split(' ')[0]),
  );
  return [...configuration.indexes.filter(isInCollection), ...singleFieldIndexes]
    .filter(({ queryScope }) => queryScope === scope)
    .map(({ fields }) => fields.map(formatSegment));
}

/** Firestore merges indexes that each hold some of the filtered fields and then the whole sort. */
function isShapeIndexed(shape, configuration) {
  const { filterSegments, sortSegments } = shape;
  if (filterSegments.length === 0 && sortSegments.length === 0) return true;

  const usablePrefixes = listIndexes(shape, configuration).flatMap((segments) => {
    const prefix = segments.filter((segment) => filterSegments.includes(segment));
    return segments.join() === [...prefix, ...sortSegments].join() ? [prefix] : [];
  });
  return (
    usablePrefixes.length > 0 &&
    filterSegments.every((segment) => usablePrefixes.flat().includes(segment))
  );
}

/** Returns whether `configuration`, in the format of the index file, serves the admin `query`. */
export function isQueryIndexed(query, configuration = deployedConfiguration) {
  return isShapeIndexed(getQueryShape(query.toProto().structuredQuery), configuration);
}

/** Fails each test of the calling file that sends a query which the index file does not serve. */
export function enforceIndexes() {
  const { toProto } = Query.prototype;
  const sentShapes = [];
  // Plain, transactional and aggregate queries all build their request with this method. It is
  // not a Jest spy, which `restoreAllMocks` would remove.
  Query.prototype.toProto = function recordShape(...parameters) {
    const request = toProto.apply(this, parameters);
    sentShapes.push(getQueryShape(request.structuredQuery));
    return request;
  };

  afterEach(() => {
    const shape = sentShapes.splice(0).find((sent) => !isShapeIndexed(sent, deployedConfiguration));
    if (shape) throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(shape)}`);
  });
}
