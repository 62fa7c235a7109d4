import { problemText } from '../i18n/wording';
import { useT } from './use-language';
import { usePorts } from './use-ports';

/** A failure in the farmer's words. */
export function useProblemText(code: string | null): string | null {
  const t = useT();
  const { hasDateReset } = usePorts();
  return code === 'offline' && hasDateReset() ? t('time.dateWrong') : code && problemText(t, code);
}
