import {Notice} from '@/components/ui/Notice';
import {describeError} from '@/i18n/describeError';

/** Renders nothing while `error` is null. */
export function ErrorNotice({error}: {error: Error | null}) {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
