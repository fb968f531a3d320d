import {BarChart} from '@/components/charts/BarChart';
import {Text} from '@/components/ui/Text';
import {MONTHS} from '@aotoji/books/reports/period';
import {useState} from 'react';
import {View} from 'react-native';
import type {MonthlyChart} from '../domain/report';
import type {ReportContext} from '../domain/reportContext';
import {ReportRow} from './ReportRow';

/** A bar is narrower than a thumb, so a tap only selects it; the rows below open its entries. */
export function MonthlyChartCard({context, chart}: {context: ReportContext; chart: MonthlyChart}) {
  const {request, t, createColumns, getMonthName} = context;
  const [month, setMonth] = useState(request.month ?? null);
  const columns = createColumns({item: 'title', amount: 'amount'});
  return (
    <BarChart
      {...chart}
      categories={MONTHS.map(String)}
      selection={{
        index: month === null ? null : month - 1,
        names: MONTHS.map(getMonthName),
        onSelect: index => setMonth(index + 1),
      }}
    >
      {month === null ? (
        <Text variant="caption" color="muted">
          {t('reports.chartHint')}
        </Text>
      ) : (
        <View className="-mb-2 border-t border-border">
          {chart.series.map(({label, valuesYen, linkToMonth}) => (
            <ReportRow
              key={label}
              columns={columns}
              row={{
                cells: [
                  t('reports.monthFigure', {month: getMonthName(month), figure: label}),
                  valuesYen[month - 1] ?? null,
                ],
                link: linkToMonth(month),
              }}
            />
          ))}
        </View>
      )}
    </BarChart>
  );
}
