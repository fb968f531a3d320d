import {buildHistory, findStatusBeforeDeletion} from './entryHistory';

function buildRow(id, version, parentId, status, outcome = {}) {
  const at = '2026-05-01T00:00:00.000Z';
  const snapshot = {description: id, status};
  const revision = {id, collection: 'entries', version, parentId, at, snapshot};
  return {revision, state: 'accepted', isLost: false, ...outcome};
}

test('each revision is compared with its own parent, newest first', () => {
  const history = buildHistory([
    buildRow('created', 1, null, 'posted'),
    buildRow('editB', 2, 'created', 'posted'),
    buildRow('editA', 2, 'created', 'posted', {isLost: true}),
  ]);

  expect(history.map(({revision, previous}) => [revision.id, previous?.description])).toEqual([
    ['editB', 'created'],
    ['editA', 'created'],
    ['created', undefined],
  ]);
});

test('a discarded draft is restored as a draft, even if posting it was rejected', () => {
  const history = buildHistory([
    buildRow('created', 1, null, 'draft'),
    buildRow('posted', 2, 'created', 'posted', {state: 'year_closed'}),
    buildRow('discarded', 2, 'created', 'voided'),
  ]);

  expect(findStatusBeforeDeletion(history)).toBe('draft');
});
