import {Text} from '@/components/ui/Text';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import type {Column, Row, Section} from '../domain/report';
import {CopyableReportRow, ReportRow} from './ReportRow';

type ListItem =
  | {type: 'heading' | 'note'; text: string}
  | {type: 'row'; columns: Column[]; row: Row; isFirst: boolean; isLast: boolean};

function flattenSections(sections: readonly Section[]): ListItem[] {
  const items: ListItem[] = [];
  for (const {title, columns, rows, note} of sections) {
    items.push({type: 'heading', text: title});
    rows.forEach((row, index) =>
      items.push({
        type: 'row',
        columns,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      }),
    );
    if (note) items.push({type: 'note', text: note});
  }
  return items;
}

/** A section's rows are separate list items that together look like one card. */
function TableItem({item, isCopyable}: {item: ListItem; isCopyable: boolean}) {
  if (item.type === 'row') {
    const {columns, row, isFirst, isLast} = item;
    const RowContent = isCopyable ? CopyableReportRow : ReportRow;
    return (
      <View
        className={`mx-5 border-x border-border px-4 ${row.isTotal ? 'bg-accent-tint' : 'bg-card'} ${row.isContinuation ? '' : 'border-t'} ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`}
      >
        <RowContent columns={columns} row={row} />
      </View>
    );
  }
  return item.type === 'heading' ? (
    <Text role="heading" aria-level={2} variant="label" color="label" className="px-5 pb-2 pt-5">
      {item.text}
    </Text>
  ) : (
    <Text variant="caption" color="muted" className="px-5 pt-2">
      {item.text}
    </Text>
  );
}

interface ReportTablesProps {
  sections: readonly Section[];
  isCopyable: boolean;
  /** Scrolls with the tables. */
  header: ReactElement;
}

export function ReportTables({sections, isCopyable, header}: ReportTablesProps) {
  const items = useMemo(() => flattenSections(sections), [sections]);
  return (
    <FlashList
      testID="report-tables"
      data={items}
      getItemType={item => item.type}
      renderItem={({item}) => <TableItem item={item} isCopyable={isCopyable} />}
      // Another period replaces every row, so there is no row to keep in view.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="h-6" />}
    />
  );
}
