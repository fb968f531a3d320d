import {FormField} from '@/components/form/FormField';
import {AttachEvidenceButtons} from '@/features/evidence/presentation/AttachEvidenceButtons';
import {EvidenceList} from '@/features/evidence/presentation/EvidenceList';
import {useFileCleanup} from '@/features/evidence/presentation/useFileCleanup';
import {useBooks} from '@/store/hooks';
import {listEvidence} from '@aotoji/books/entries/readings';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useTranslation} from 'react-i18next';
import type {EvidenceEdits} from '../../domain/entryForm';

interface EvidenceFieldProps {
  savedEvidenceIds: string[];
  edits: EvidenceEdits;
  /** Takes an updater, because the form can be edited while a file is being stored. */
  onUpdate: (update: (edits: EvidenceEdits) => EvidenceEdits) => void;
}

export function EvidenceField({savedEvidenceIds, edits, onUpdate}: EvidenceFieldProps) {
  const {t} = useTranslation();
  const savedItems = listEvidence(useBooks(), {evidenceIds: savedEvidenceIds});
  const registerFile = useFileCleanup();

  function addFiles(items: Evidence[]) {
    items.forEach(registerFile);
    onUpdate(current => ({...current, added: [...current.added, ...items]}));
  }

  return (
    <FormField label={t('journal.evidence')}>
      <EvidenceList
        items={[...savedItems.filter(({id}) => !edits.removedIds.includes(id)), ...edits.added]}
        onRemove={evidence =>
          onUpdate(({added, removedIds}) =>
            added.includes(evidence)
              ? {added: added.filter(other => other !== evidence), removedIds}
              : {added, removedIds: [...removedIds, evidence.id]},
          )
        }
      />
      <AttachEvidenceButtons onAttach={addFiles} />
    </FormField>
  );
}
