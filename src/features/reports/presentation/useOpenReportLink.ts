import {useMainNavigation} from '@/navigation/routes';
import type {ReportLink} from '../domain/report';

/** Pushes a screen, so that Back returns to the figure. */
export function useOpenReportLink(): (link: ReportLink) => void {
  const navigation = useMainNavigation();
  return link => {
    switch (link.kind) {
      case 'report':
        return navigation.push('Report', link.request);
      case 'entry':
        return navigation.push('EntryDetail', {entryId: link.entryId});
      case 'entries':
        return navigation.push('Journal', {entryIds: [...new Set(link.entryIds)]});
      case 'screen':
        return navigation.push(link.name);
    }
  };
}
