import {FormField} from '@/components/form/FormField';
import {Button} from '@/components/ui/Button';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {confirmAction} from '@/components/ui/Dialog';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {usePostedToast} from '@/hooks/usePostedToast';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {useBooks, useSaveChange} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import {type FareMark, findFareMarks, postFares, voidFares} from '@aotoji/books/simpleEntry/fares';
import {listTemplates} from '@aotoji/books/simpleEntry/templates';
import {formatYen} from '@aotoji/books/yen';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DaySelector} from './DaySelector';
import {RouteSheet} from './RouteSheet';

export function TransportCalendarScreen() {
  const {t} = useTranslation();
  const {formatAccount, joinParts} = useFormatters();
  const {createId} = useServices();
  const books = useBooks();
  const saveChange = useSaveChange();
  const showPostedToast = usePostedToast();
  const routeSheet = useSheet();
  const [routeId, setRouteId] = useState<string | null>(null);
  const [dates, setDates] = useState<string[]>([]);
  useDiscardGuard(dates.length > 0);

  const {routes, route, marks} = useMemo(() => {
    const routes = listTemplates(books).filter(template => template.isTransportRoute);
    const route = routes.find(({id}) => id === routeId) ?? routes[0];
    const marks = route ? findFareMarks(books, route) : new Map<string, FareMark>();
    return {routes, route, marks};
  }, [books, routeId]);
  const total = formatYen(route ? getEntryAmountYen(route) * dates.length : 0);
  const repeatedDayCount = dates.filter(date => marks.get(date) === 'sameRoute').length;
  const repeatedMessage = t('entry.calendar.repeated', {count: repeatedDayCount});

  // On a small phone the notice under the calendar is out of view.
  function confirmRepeatedDays(): Promise<boolean> {
    return confirmAction({
      title: t('entry.duplicate.title'),
      message: repeatedMessage,
      confirmLabel: t('entry.duplicate.confirm'),
    });
  }

  const postSelection = useAction(async () => {
    if (!route) return routeSheet.open();
    if (repeatedDayCount > 0 && !(await confirmRepeatedDays())) return;
    const batch = {id: createId(), route, dates};
    await saveChange((currentBooks, author) => postFares(currentBooks, batch, author));
    setDates([]);
    const undoPosting = () =>
      saveChange(currentBooks => voidFares(currentBooks, batch.id)).catch(showErrorToast);
    await showPostedToast(dates, t('entry.calendar.posted', {count: dates.length, total}), {
      label: t('common.undo'),
      onPress: undoPosting,
    });
  });

  return (
    <Screen
      title={t('entry.calendar.title')}
      footer={
        <>
          <View testID="fare-summary" className="min-w-24 shrink">
            <Text variant="caption" color="muted">
              {t('entry.calendar.dayCount', {count: dates.length})}
            </Text>
            <Text variant="heading">{total}</Text>
          </View>
          <Button
            className="grow"
            label={t('entry.post')}
            isDisabled={dates.length === 0}
            onPress={postSelection.run}
          />
        </>
      }
    >
      <FormField
        label={t('entry.calendar.route')}
        hint={
          route
            ? joinParts(
                ...route.lines.map(line => formatAccount(getAccount(books, line.accountId))),
              )
            : t('entry.calendar.noRoute')
        }
      >
        <ChipRow>
          {routes.map(option => (
            <Chip
              key={option.id}
              label={`${option.name} ${formatYen(getEntryAmountYen(option))}`}
              isSelected={option === route}
              onPress={() => setRouteId(option.id)}
            />
          ))}
          <Chip
            label={t('entry.calendar.addRoute')}
            trailingIcon={Plus}
            onPress={routeSheet.open}
          />
        </ChipRow>
      </FormField>
      <DaySelector marks={marks} selectedDates={dates} onChange={setDates} />
      {repeatedDayCount > 0 && <Notice tone="warning" message={repeatedMessage} />}
      <RouteSheet {...routeSheet.control} onCreate={setRouteId} />
    </Screen>
  );
}
