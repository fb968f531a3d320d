import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AttachToEntryButtons} from './AttachToEntryButtons';
import {FindingEntries} from './EntryTiles';
import type {FindingActions} from './useFindingActions';
import {useFindingLinks} from './useFindingLinks';
import {useFindingText} from './useFindingText';

interface FindingDetailsProps {
  finding: ReportedFinding;
  actions: FindingActions;
}

/** One finding's explanation, entries and buttons, as children of a Card. */
export function FindingDetails({finding, actions}: FindingDetailsProps) {
  const {t} = useTranslation();
  const {problem, advice} = useFindingText(finding);
  const {remedy, context} = useFindingLinks(finding, actions.year);
  const {check, cause, entries, fix} = finding;

  const entryLackingEvidence = check === 'noEvidence' && entries.length === 1 && entries[0];
  const mainAction = fix
    ? {label: t(`check.fixes.${fix.kind}`), onPress: () => actions.openFix(finding)}
    : remedy;
  const isResolveOnOwnRow =
    actions.canFix && Boolean(entryLackingEvidence || (mainAction && context));
  const resolveAction =
    check === 'duplicate'
      ? {label: t('check.resolve.notDuplicate'), onPress: () => actions.markDistinct(finding)}
      : {label: t('check.resolve.action'), onPress: () => actions.openResolve([finding])};
  // Trains and buses issue no receipt, so resolving is the usual answer.
  const [firstAction, lastAction] =
    cause === 'fareWithoutEvidence' && mainAction && actions.canFix && !entryLackingEvidence
      ? [resolveAction, mainAction]
      : [mainAction, resolveAction];

  return (
    <>
      <View className="gap-1">
        <Text variant="secondary">{problem}</Text>
        <Text variant="caption" color="muted">
          {advice}
        </Text>
      </View>
      <FindingEntries finding={finding} />
      {actions.canFix && entryLackingEvidence && (
        <AttachToEntryButtons key={entryLackingEvidence.id} entryId={entryLackingEvidence.id} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {actions.canFix && !entryLackingEvidence && firstAction && (
          <Button size="compact" className="max-w-full grow-[2]" {...firstAction} />
        )}
        {context && (
          <Button variant="secondary" size="compact" className="max-w-full grow" {...context} />
        )}
        <Button
          variant={isResolveOnOwnRow ? 'text' : 'secondary'}
          size="compact"
          className={isResolveOnOwnRow ? '-mb-2 -mt-1 w-full' : 'max-w-full grow'}
          {...lastAction}
        />
      </View>
    </>
  );
}
