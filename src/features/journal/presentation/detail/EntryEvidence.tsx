import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {AttachEvidenceButtons} from '@/features/evidence/presentation/AttachEvidenceButtons';
import {EvidenceList} from '@/features/evidence/presentation/EvidenceList';
import {useBooks} from '@/store/hooks';
import {listEvidence} from '@aotoji/books/entries/readings';
import type {Entry} from '@aotoji/books/records/entry';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useTranslation} from 'react-i18next';
import {useUpdateEntry} from './useUpdateEntry';

export function EntryEvidence({entry, isEditable}: {entry: Entry; isEditable: boolean}) {
  const {t} = useTranslation();
  const updateEntry = useUpdateEntry(entry.id);
  const items = listEvidence(useBooks(), entry);
  if (items.length === 0 && !isEditable) return null;

  function attachEvidence(records: Evidence[]) {
    return updateEntry(
      ({evidenceIds}) => ({evidenceIds: [...evidenceIds, ...records.map(record => record.id)]}),
      records.map(record => ({collection: 'evidence', record})),
    );
  }

  return (
    <Card>
      <Text variant="label" color="label">
        {t('journal.evidence')}
      </Text>
      <EvidenceList items={items} />
      {isEditable && <AttachEvidenceButtons onAttach={attachEvidence} />}
    </Card>
  );
}
