import {ShareChart} from '@/components/charts/ShareChart';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {joinBracketedText} from '@/i18n/useFormatters';
import {formatYen} from '@aotoji/books/yen';
import type {Figure, Headline, Report} from '../domain/report';
import type {ReportContext} from '../domain/reportContext';
import {MonthlyChartCard} from './MonthlyChartCard';
import {useOpenReportLink} from './useOpenReportLink';

const EFFECT_COLORS = {gain: 'hero-gain', cost: 'hero-loss'} as const;

function HeadlineCard(headline: Headline) {
  const {label, amountYen, tiles} = headline;
  const openLink = useOpenReportLink();
  const createPressHandler = ({link, amountYen: figureYen}: Figure) =>
    link && figureYen !== 0 ? () => openLink(link) : undefined;
  return (
    <HeroCard
      testID="report-headline"
      label={label}
      value={formatYen(amountYen)}
      valueColor={amountYen < 0 ? 'hero-loss' : 'on-primary'}
      onPress={createPressHandler(headline)}
    >
      {tiles.length > 0 && (
        <HeroTiles
          tiles={tiles.map(tile => ({
            testID: `report-${tile.id}`,
            label: tile.label,
            value: formatYen(tile.amountYen),
            valueColor: tile.effect && EFFECT_COLORS[tile.effect],
            onPress: createPressHandler(tile),
          }))}
        />
      )}
    </HeroCard>
  );
}

/** What precedes a report's tables: its notices, key figure and charts. */
export function ReportSummary({context, report}: {context: ReportContext; report: Report}) {
  const {notices = [], headline, monthlyChart, breakdown} = report;
  const openLink = useOpenReportLink();
  return (
    <>
      {notices.map(({tone, message, action}) => (
        <Notice
          key={message}
          tone={tone}
          message={message}
          action={action && {label: action.label, onPress: () => openLink(action.link)}}
        />
      ))}
      {headline && <HeadlineCard {...headline} />}
      {monthlyChart?.series.some(({valuesYen}) => valuesYen.some(valueYen => valueYen !== 0)) && (
        <MonthlyChartCard key={context.request.month} context={context} chart={monthlyChart} />
      )}
      {breakdown && (
        <ShareChart
          title={breakdown.title}
          shares={breakdown.shares.map(({link, ...figure}) => ({
            ...figure,
            label: joinBracketedText(figure.label),
            onPress: () => openLink(link),
          }))}
        />
      )}
    </>
  );
}
