import { HOUR_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';

test('a phone says why the closing times moved while the server was down', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'grading');
  const { page } = await openPhone(atPool(sale));
  await expect(page.getByRole('main')).toContainText('Farmer 2');

  await server.downUntil(sale.terms.deadlinesMs.grading + HOUR_MS);
  await expect(page.getByText('The service was down, so the closing times have moved later.')).toBeVisible();
});
