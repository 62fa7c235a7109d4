import { payoutTermsOfBid, sheetIfAgreed, type PayoutTerms } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks';
import type { Payout } from '../../parts/payout/payout';
import { usePropose } from '../../parts/proposals/propose';
import { Dialog, Field, Notice, Total } from '../../ui';
import { useMoneyField } from './use-money-field';

function termsOf(amounts: (bigint | null)[]): PayoutTerms | null {
  const [receivedMinor = null, transportMinor = null, cashUnitMinor = null] = amounts;
  if (receivedMinor === null || transportMinor === null || cashUnitMinor === null) return null;
  // A smallest coin of 0 means no rounding.
  return { receivedMinor, transportMinor, cashUnitMinor: cashUnitMinor || 1n };
}

/** Proposes the money that really changed hands. Nothing changes until the group agrees. */
export function AgreeDialog({ t, money, view, sheet, onClose }: Payout & { onClose(): void }): ReactElement {
  const propose = usePropose();
  const current = sheet.agreed ?? payoutTermsOfBid(sheet.bidTerms);
  const paid = useMoneyField('paid', view, current.receivedMinor);
  const transport = useMoneyField('transport', view, current.transportMinor);
  const cashUnit = useMoneyField('cashUnit', view, current.cashUnitMinor);
  const amounts = [paid, transport, cashUnit];
  const typed = termsOf(amounts.map(({ value }) => value));
  const mine = typed && sheetIfAgreed(view, typed)?.mine;

  const submit = useAction(async () => {
    const terms = termsOf(amounts.map((amount) => amount.submit()));
    if (terms) await propose({ kind: 'payout', ...terms }).then(onClose);
  });
  return (
    <Dialog
      title={t('payday.agree.title')}
      confirm={{ label: t('proposals.propose'), busy: submit.busy, onPress: submit.run }}
      onClose={onClose}
    >
      <Field {...paid.field} label={t('payday.agree.paid')} />
      <Field {...transport.field} label={t('payday.agree.transport')} />
      <Field {...cashUnit.field} label={t('payday.agree.cashUnit')} onSubmitEditing={submit.run} />
      {mine && !mine.heldBack && <Total label={t('payday.agree.kept')} figure={money(mine.toPayMinor)} />}
      <Notice tone="danger" text={submit.error} />
    </Dialog>
  );
}
