import {Badge} from '@/components/ui/Badge';
import {ListRow} from '@/components/ui/ListRow';
import {Text} from '@/components/ui/Text';
import type {CheckId} from '@aotoji/books/checks/catalog';
import {type CheckReport, listOpenFindings} from '@aotoji/books/checks/report';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {CHECK_ICONS} from './checkIcons';

interface CheckRowProps {
  report: CheckReport;
  check: CheckId;
  onOpen: () => void;
}

/** A check's name with its number of findings, or a tick if it has none. */
export function CheckRow({report, check, onOpen}: CheckRowProps) {
  const {t} = useTranslation();
  const title = t(`check.checks.${check}`);
  const count = listOpenFindings(report, check).length;
  if (count === 0) {
    const label = (
      <Text variant="caption" color="muted">
        {t('check.none')}
      </Text>
    );
    return <ListRow icon={Check} tone="success" title={title} trailing={label} />;
  }
  return (
    <ListRow
      icon={CHECK_ICONS[check]}
      tone="warning"
      title={title}
      trailing={<Badge tone="warning" label={t('common.itemCount', {count})} />}
      onPress={onOpen}
    />
  );
}
