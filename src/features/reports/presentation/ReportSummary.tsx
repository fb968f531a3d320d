import {BarChart} from '@/components/charts/BarChart';
import {ShareChart} from '@/components/charts/ShareChart';
import {HeroCard, HeroTiles} from '@/components/ui/HeroCard';
import {Notice} from '@/components/ui/Notice';
import {MONTHS} from '@aotoji/books/reports/period';
import {formatYen} from '@aotoji/books/yen';
import type {Headline, Report} from '../domain/report';
import {useOpenReportLink} from './useOpenReportLink';

const EFFECT_COLORS = {gain: 'hero-gain', cost: 'hero-loss'} as const;

function HeadlineCard({label, amountYen, tiles}: Headline) {
  return (
    <HeroCard
      testID="report-headline"
      label={label}
      value={formatYen(amountYen)}
      valueColor={amountYen < 0 ? 'hero-loss' : 'on-primary'}
    >
      {tiles.length > 0 && (
        <HeroTiles
          tiles={tiles.map(tile => ({
            testID: `report-${tile.id}`,
            label: tile.label,
            value: formatYen(tile.amountYen),
            valueColor: tile.effect && EFFECT_COLORS[tile.effect],
          }))}
        />
      )}
    </HeroCard>
  );
}

/** What precedes a report's tables: its notices, key figure and charts. */
export function ReportSummary({report}: {report: Report}) {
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
        <BarChart categories={MONTHS.map(String)} {...monthlyChart} />
      )}
      {breakdown && (
        <ShareChart
          title={breakdown.title}
          shares={breakdown.shares.map(({link, ...figure}) => ({
            ...figure,
            onPress: () => openLink(link),
          }))}
        />
      )}
    </>
  );
}
