import {CardListItem} from '@/components/ui/CardListItem';
import {Notice} from '@/components/ui/Notice';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import type {PreviewRow} from '@aotoji/books/imports/preview';
import type {Statement} from '@aotoji/books/imports/readStatement';
import {formatNumber} from '@aotoji/books/yen';
import {FlashList} from '@shopify/flash-list';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OmittedLineRow} from '../OmittedLineRow';
import {PreviewRowItem} from './PreviewRowItem';
import type {RowSelection} from './useRowSelection';

const TABS = ['rows', 'unread', 'skipped'] as const;
type Tab = (typeof TABS)[number];
type Item = PreviewRow | Statement['unreadLines' | 'skippedLines'][number];

interface PreviewListProps {
  statement: Statement;
  rows: readonly PreviewRow[];
  selection: RowSelection;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** Every line of the file: the rows to choose from, those not understood, and those left out. */
export function PreviewList({statement, rows, selection, children}: PreviewListProps) {
  const {t} = useTranslation();
  const [tab, setTab] = useState<Tab>('rows');
  const {chosenRows, deferredRows, setChosen} = selection;
  const itemsByTab: Record<Tab, readonly Item[]> = {
    rows,
    unread: statement.unreadLines,
    skipped: statement.skippedLines,
  };
  const items = itemsByTab[tab];
  const tabs = TABS.filter(name => itemsByTab[name].length > 0);
  const bulkAction =
    chosenRows.size > 0
      ? {label: t('imports.preview.chooseNone'), onPress: () => setChosen(rows, false)}
      : {
          label: t('imports.preview.chooseNew'),
          onPress: () =>
            setChosen(
              rows.filter(row => row.exclusionReason === null),
              true,
            ),
        };

  const header = (
    <View className="gap-3 px-5 pb-3 pt-1">
      {children}
      {statement.unreadLines.length > 0 && (
        <Notice
          tone="danger"
          message={t('imports.preview.unread', {count: statement.unreadLines.length})}
        />
      )}
      {tabs.length > 1 && (
        <SegmentedControl
          options={tabs.map(value => ({
            value,
            label: `${t(`imports.preview.tabs.${value}`)} ${formatNumber(itemsByTab[value].length)}`,
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'rows' && (
        <SectionHeader
          title={t('imports.preview.chosenCount', {count: chosenRows.size})}
          action={bulkAction}
        />
      )}
    </View>
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={items}
      extraData={selection}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      renderItem={({item, index}) => (
        <CardListItem index={index} itemCount={items.length}>
          {'importRow' in item ? (
            <PreviewRowItem
              row={item}
              isChosen={chosenRows.has(item)}
              isDeferred={deferredRows.has(item)}
              onChange={isChosen => setChosen([item], isChosen)}
            />
          ) : (
            <OmittedLineRow omittedLine={item} isUnread={tab === 'unread'} />
          )}
        </CardListItem>
      )}
    />
  );
}
