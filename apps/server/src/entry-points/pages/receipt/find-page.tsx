import type { VNode } from 'preact';
import { paths } from '../shared/paths';
import { Field, HiddenFields } from '../ui/field';
import { LotLayout, type LotProps } from '../ui/lot-parts';
import { useVisit } from '../shared/visit';

interface FindProps extends LotProps {
  typed?: string;
  fault?: 'malformed' | 'unknown';
}

export function FindPage({ lot, typed = '', fault }: FindProps): VNode {
  const { t } = useVisit();
  return (
    <LotLayout lot={lot} title={t('pages.find.title')}>
      <form class="stack" action={paths.find(lot.token)} noValidate>
        <Field
          name="receipt"
          label={t('pages.receipt.token')}
          hint={t('pages.find.hint')}
          value={typed}
          fault={fault && t(`pages.find.${fault}`)}
          secret
        />
        <button class="button solid" type="submit">
          {t('pages.find.submit')}
        </button>
        <HiddenFields />
      </form>
    </LotLayout>
  );
}
