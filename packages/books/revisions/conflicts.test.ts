import fc from 'fast-check';
import {findLostRevisions, pickCurrentRevision} from './conflicts';

function buildRevision(id, version, parentId, fields = {}) {
  return {
    id,
    version,
    parentId,
    at: '2027-01-01T00:00:00.000Z',
    snapshot: {id: 'record', name: id},
    ...fields,
  };
}

function findLostIds(revisions) {
  return findLostRevisions(revisions).map(revision => revision.id);
}

test('a higher version beats a later time', () => {
  const revisions = [
    buildRevision('higher', 3, null),
    buildRevision('later', 2, null, {at: '2030-01-01T00:00:00.000Z'}),
  ];
  expect(pickCurrentRevision(revisions).id).toBe('higher');
});

test('the current revision does not depend on the order of arrival', () => {
  const rankArbitrary = fc.record({
    id: fc.uuid(),
    version: fc.integer({min: 1, max: 3}),
    at: fc.constantFrom('2026', '2027'),
  });
  fc.assert(
    fc.property(fc.array(rankArbitrary, {minLength: 1}), revisions => {
      expect(pickCurrentRevision([...revisions].reverse())).toEqual(pickCurrentRevision(revisions));
    }),
    {seed: 3},
  );
});

test('a sibling of an ancestor has lost, and the ancestors have not', () => {
  const revisions = [
    buildRevision('root', 1, null),
    buildRevision('a', 2, 'root'),
    buildRevision('b', 2, 'root'),
    buildRevision('c', 3, 'a'),
  ];
  expect(findLostIds(revisions)).toEqual(['b']);
});

test('a sibling with the same content has not lost', () => {
  const snapshot = {id: 'record', name: 'same'};
  expect(
    findLostIds([buildRevision('a', 1, null, {snapshot}), buildRevision('b', 1, null, {snapshot})]),
  ).toEqual([]);
});

test('a rejected revision in the ancestry does not make its parent lost', () => {
  expect(findLostIds([buildRevision('root', 1, null), buildRevision('c', 3, 'rejected')])).toEqual(
    [],
  );
});

test("another device's edit is not taken for a rejected ancestor", () => {
  const revisions = [
    buildRevision('root', 1, null),
    buildRevision('other', 2, 'root'),
    buildRevision('d', 4, 'rejected'),
  ];
  expect(findLostIds(revisions)).toEqual(['other']);
});

test('a chain whose last edit was applied again stays settled after later edits', () => {
  const snapshot = {id: 'record', name: 'repeated'};
  const losingChain = [buildRevision('x2', 2, 'root'), buildRevision('x3', 3, 'x2', {snapshot})];
  const winningChain = [
    buildRevision('a2', 2, 'root'),
    buildRevision('a3', 3, 'a2'),
    buildRevision('a4', 4, 'a3', {snapshot}),
    buildRevision('a5', 5, 'a4'),
  ];
  expect(findLostIds([buildRevision('root', 1, null), ...losingChain, ...winningChain])).toEqual(
    [],
  );
});
