import {useOpenEntry} from '@/components/books/EntryRow';
import type {ButtonAction} from '@/components/ui/Button';
import type {check as checkTexts} from '@/i18n/ja/check';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {addDays, getYearRange} from '@aotoji/books/dates';
import {useTranslation} from 'react-i18next';

const DAYS_AROUND_FINDING = 31;

interface FindingLinks {
  /** The screen on which to fix a finding that has no fix in place. */
  remedy: ButtonAction | null;
  /** The entries or history behind the finding, where its own tiles do not show them. */
  context: ButtonAction | null;
}

export function useFindingLinks(finding: ReportedFinding, year: number): FindingLinks {
  const {t} = useTranslation();
  const {navigate, push} = useMainNavigation();
  const books = useBooks();
  const openEntry = useOpenEntry();
  const {check, entries, date, details} = finding;
  const accountId = finding.accountId ?? undefined;
  const [entry] = entries;
  const listEntryIds = () => entries.map(({id}) => id);

  function createLink(name: keyof typeof checkTexts.links, onPress: () => void): ButtonAction {
    return {label: t(`check.links.${name}`), onPress};
  }

  function getRemedyLink(): ButtonAction | null {
    switch (check) {
      case 'noEvidence':
        return createLink('attach', () => navigate('MissingEvidence', {entryIds: listEntryIds()}));
      case 'duplicate': {
        const [, copy] = entries;
        return copy ? createLink('review', () => openEntry(copy)) : null;
      }
      case 'unpostedDrafts':
        return createLink('drafts', () => navigate('DraftList'));
      case 'wrongSide':
        return createLink('addEntry', () => navigate('SimpleEntry'));
      case 'cardBillExpensed':
        return createLink('import', () => navigate('Import'));
      case 'likelyFixedAsset':
        return createLink('registerAsset', () =>
          navigate('FixedAssetForm', {expenseEntryId: entry?.id}),
        );
      case 'depreciationMethod':
        return createLink('changeMethod', () =>
          navigate('FixedAssetForm', {assetId: details.asset?.id}),
        );
      case 'assetLedger':
        return createLink('assets', () => navigate('FixedAssets'));
      case 'yearEndStep':
        return createLink('inventory', () => navigate('Inventory'));
      case 'needsReview':
      case 'unbalancedEntry':
        return entry?.status === 'draft'
          ? createLink('review', () => openEntry(entry))
          : createLink('edit', () => navigate('SimpleEntry', {entryId: entry?.id}));
      default:
        return null;
    }
  }

  function getContextLink(): ButtonAction | null {
    const yearRange = getYearRange(year);
    switch (check) {
      case 'negativeBalance':
      case 'missingMonth': {
        const from = addDays(date ?? yearRange.from, -DAYS_AROUND_FINDING);
        const to = addDays(date ?? yearRange.to, DAYS_AROUND_FINDING);
        return createLink('entries', () => push('Journal', {accountId, from, to}));
      }
      case 'wrongSide':
      case 'oldReceivable': {
        const counterpartyId = details.payee ? entry?.counterpartyId : null;
        const filter = counterpartyId ? {counterpartyId} : {accountId};
        return createLink('entries', () => push('Journal', {...filter, ...yearRange}));
      }
      case 'openSuspense':
      case 'excessMiscellaneous':
      case 'assetLedger':
        return createLink('entries', () => push('Journal', {accountId, ...yearRange}));
      case 'unappliedChange':
        return entry && books.entries.has(entry.id)
          ? createLink('history', () => push('EntryDetail', {entryId: entry.id, tab: 'history'}))
          : null;
      default:
        return null;
    }
  }

  return {remedy: finding.fix ? null : getRemedyLink(), context: getContextLink()};
}
