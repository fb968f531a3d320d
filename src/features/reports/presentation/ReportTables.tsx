import {Button, type ButtonAction} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {joinBracketedText} from '@/i18n/useFormatters';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useMemo, useRef} from 'react';
import {View} from 'react-native';
import type {Column, ReportPage, Row, Section} from '../domain/report';
import {CopyableReportRow, ReportRow} from './ReportRow';

/** The page tabs and the page's title, which end the header. */
const PAGE_TABS_HEIGHT = 90;

interface RowItem {
  type: 'row';
  columns: Column[];
  row: Row;
  continuationRows: Row[];
  isFirst: boolean;
  isLast: boolean;
}
type ListItem = RowItem | {type: 'heading' | 'note'; text: string};

function listSectionItems({title, columns, rows, notes = []}: Section): ListItem[] {
  const items: ListItem[] = [{type: 'heading', text: title}];
  let rowItem: RowItem | undefined;
  for (const row of rows) {
    if (row.isContinuation && rowItem) {
      rowItem.continuationRows.push(row);
    } else {
      rowItem = {type: 'row', columns, row, continuationRows: [], isFirst: !rowItem, isLast: false};
      items.push(rowItem);
    }
  }
  if (rowItem) rowItem.isLast = true;
  for (const text of notes) items.push({type: 'note', text});
  return items;
}

/** A section's rows are separate list items that together look like one card. */
function TableItem({item, isCopyable}: {item: ListItem; isCopyable: boolean}) {
  if (item.type === 'row') {
    const {columns, row, continuationRows, isFirst, isLast} = item;
    return (
      <View
        className={`mx-5 border-x border-t border-border px-4 ${row.isTotal ? 'bg-accent-tint' : 'bg-card'} ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl border-b' : ''}`}
      >
        {isCopyable ? (
          <CopyableReportRow columns={columns} row={row} />
        ) : (
          <ReportRow columns={columns} row={row} continuationRows={continuationRows} />
        )}
      </View>
    );
  }
  return item.type === 'heading' ? (
    <Text role="heading" aria-level={2} variant="label" color="label" className="px-5 pb-2 pt-5">
      {joinBracketedText(item.text)}
    </Text>
  ) : (
    <Text variant="caption" color="muted" className="px-5 pt-2">
      {item.text}
    </Text>
  );
}

interface ReportTablesProps {
  page: ReportPage | undefined;
  isCopyable: boolean;
  /** Scrolls with the tables. */
  header: ReactElement;
  /** Offered below the last table. */
  nextPage?: ButtonAction;
}

export function ReportTables({page, isCopyable, header, nextPage}: ReportTablesProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => page?.buildSections().flatMap(listSectionItems) ?? [], [page]);

  function showNextPage(): void {
    const headerHeight = listRef.current?.getFirstItemOffset() ?? 0;
    listRef.current?.scrollToOffset({offset: headerHeight - PAGE_TABS_HEIGHT, animated: false});
    nextPage?.onPress();
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      testID="report-tables"
      data={items}
      getItemType={item => item.type}
      renderItem={({item}) => <TableItem item={item} isCopyable={isCopyable} />}
      // Another period replaces every row, so there is no row to keep in view.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="px-5 pb-6">
          {nextPage && <Button className="mt-4" label={nextPage.label} onPress={showNextPage} />}
        </View>
      }
    />
  );
}
