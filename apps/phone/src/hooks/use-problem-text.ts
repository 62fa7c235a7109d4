import { problemText } from '../i18n/wording';
import { usePorts } from './use-ports';
import { useTexts } from './use-texts';

/** A failure in the farmer's words. */
export function useProblemText(code: string | null): string | null {
  const { t } = useTexts();
  const { hasDateReset } = usePorts();
  return code === 'offline' && hasDateReset() ? t('time.dateWrong') : code && problemText(t, code);
}
