import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {joinBracketedText, useFormatters} from '@/i18n/useFormatters';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Column, ReportLink, Row} from '../domain/report';
import {lacksFirstDetail, listFields} from '../domain/rowFields';
import {CopyableFigure} from './CopyableFigure';
import {useOpenReportLink} from './useOpenReportLink';

interface RowProps {
  columns: Column[];
  row: Row;
}

function useRowText({columns, row}: RowProps): {title: string; subtitle: string} {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const title = listFields(columns, row, ['title'])
    .map(field => field.text)
    .join(' ');
  const subtitle = joinParts(
    ...listFields(columns, row, ['date']).map(field => formatMonthDay(field.text)),
    ...listFields(columns, row, ['entryNumber']).map(field =>
      t('reports.entryNumber', {number: field.text}),
    ),
    ...listFields(columns, row, ['subtitle']).map(
      field => field.text !== title && joinBracketedText(field.text),
    ),
  );
  return {title, subtitle};
}

function RowLabel({columns, row}: RowProps) {
  const {title, subtitle} = useRowText({columns, row});
  return (
    <View className="shrink">
      {title !== '' && (
        <Text variant={row.isTotal ? 'label' : 'secondary'} numberOfLines={5}>
          {joinBracketedText(title)}
        </Text>
      )}
      {subtitle !== '' && (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

function LinkArea({
  link,
  className,
  children,
}: {
  link?: ReportLink;
  className: string;
  children: ReactNode;
}) {
  const openLink = useOpenReportLink();
  if (!link) return <View className={className}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => openLink(link)}
      className={`${className} active:opacity-60`}
    >
      {children}
    </Pressable>
  );
}

function JournalSide({columns, row, side}: RowProps & {side: 'debit' | 'credit'}) {
  return (
    <View className="flex-1 flex-row flex-wrap content-start gap-x-2">
      {listFields(columns, row, [side]).map(({label, text, amountYen}) => (
        <Text
          key={label}
          variant={amountYen === null ? 'caption' : 'captionStrong'}
          className={amountYen === null ? 'shrink' : 'ml-auto'}
        >
          {joinBracketedText(text)}
        </Text>
      ))}
    </View>
  );
}

/** The whole row opens its link. */
export function ReportRow({
  continuationRows = [],
  ...props
}: RowProps & {continuationRows?: Row[]}) {
  const {columns, row} = props;
  const details = listFields(columns, row, row.isTotal ? ['detail', 'totalDetail'] : ['detail']);
  return (
    <LinkArea link={row.link} className="min-h-11 justify-center gap-1 py-2.5">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="grow basis-[45%]">
            <RowLabel {...props} />
          </View>
          <View className="ml-auto max-w-full items-end">
            {listFields(columns, row, ['amount', 'increase', 'decrease']).map(({label, text}) => (
              <Text key={label} variant="label">
                {text}
              </Text>
            ))}
            {listFields(columns, row, ['belowAmount']).map(({label, text}) => (
              <Text key={label} variant="caption" color="muted">
                {label} <Text variant="caption">{text}</Text>
              </Text>
            ))}
          </View>
        </View>
        <View className="-mr-1 w-4">
          {row.link && <Icon icon={ChevronRight} color="muted" size={16} />}
        </View>
      </View>
      {details.length > 0 && (
        <View className="flex-row flex-wrap gap-y-1">
          {lacksFirstDetail(columns, row, 3) && <View className="w-[33%]" />}
          {details.map(field => (
            <View key={field.label} className="min-w-[33%] max-w-full pr-2">
              <Text variant="caption" color="muted">
                {field.label}
              </Text>
              <Text variant="caption">{field.text}</Text>
            </View>
          ))}
        </View>
      )}
      {columns.some(column => column.slot === 'debit') && (
        <View>
          {[row, ...continuationRows].map((lineRow, index) => (
            <View key={index} className="flex-row gap-2">
              <JournalSide columns={columns} row={lineRow} side="debit" />
              <View className="w-px bg-border" />
              <JournalSide columns={columns} row={lineRow} side="credit" />
            </View>
          ))}
        </View>
      )}
    </LinkArea>
  );
}

/** The label opens the row's link, and each figure copies itself. */
export function CopyableReportRow(props: RowProps) {
  const {columns, row} = props;
  const {title} = useRowText(props);
  const [lineNumber] = listFields(columns, row, ['lineNumber']);
  const [amount] = listFields(columns, row, ['amount']);
  const details = listFields(columns, row, ['detail']);
  return (
    <View className="py-0.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <LinkArea
          link={row.link}
          className="min-h-11 grow basis-1/2 flex-row items-center gap-1 py-1.5"
        >
          {lineNumber && (
            <Text variant="heading" color="label">
              {lineNumber.text}
            </Text>
          )}
          <RowLabel {...props} />
          {row.link && <Icon icon={ChevronRight} color="muted" size={16} />}
        </LinkArea>
        {amount && <CopyableFigure rowTitle={title} field={amount} />}
        {!amount && details.length === 0 && <Text color="muted">—</Text>}
      </View>
      {details.length > 0 && (
        <View className="-mt-1.5 flex-row flex-wrap pb-1.5">
          {lacksFirstDetail(columns, row, 2) && <View className="w-1/2" />}
          {details.map(field => (
            <CopyableFigure key={field.label} rowTitle={title} field={field} isDetail />
          ))}
        </View>
      )}
    </View>
  );
}
