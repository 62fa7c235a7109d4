import type { ReactElement } from 'react';
import { useTexts } from '../../hooks';
import { LanguageScreen } from '../../parts/language-screen';
import { goBack } from '../../ui';

export function ChangeLanguageScreen(): ReactElement {
  const { t } = useTexts();
  return <LanguageScreen doneLabel={t('common.done')} onDone={goBack} />;
}
