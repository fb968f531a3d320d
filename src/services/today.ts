import {getJapanDate} from '@aotoji/books/dates';

/** Today in Japan, whatever the device's time zone. */
export function getToday(): string {
  return getJapanDate(new Date());
}
