import type { ReactElement } from 'react';
import { useT } from '../../hooks';
import { LanguageScreen } from '../../parts/language-screen';
import { goBack } from '../../ui';

export function ChangeLanguageScreen(): ReactElement {
  const t = useT();
  return <LanguageScreen doneLabel={t('common.done')} onDone={goBack} />;
}
