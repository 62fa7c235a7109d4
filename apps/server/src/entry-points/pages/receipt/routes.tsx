import { parseReceiptToken } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import { runCommand } from '../../../sale/commands/run-command';
import type { Services } from '../../../foundation/services/services';
import { loadHandover, loadOwnBid, openLot } from '../../../sale/views/buyer-view';
import { paths, type BuyerRoute } from '../shared/paths';
import { duringBidding, forBuyer } from '../shared/rules';
import { sendOn, sendPage, sendRefusal } from '../shared/send-page';
import { nullIfRefused, submissionOf } from '../shared/submission';
import { typedText } from '../ui/field';
import { FindPage } from './find-page';
import { ReceiptPage } from './receipt-page';
import { WithdrawPage } from './withdraw-page';

type ReceiptRoute = BuyerRoute<'receipt'>;

export function addReceiptRoutes(app: FastifyInstance, services: Services): void {
  const { sql } = services.db;
  const receiptPath = paths.receipt(':token', ':receipt');
  const withdrawPath = paths.withdraw(':token', ':receipt');

  app.get<BuyerRoute>(
    paths.find(':token'),
    forBuyer('Find a bid by its token'),
    async ({ params, query }, reply) => {
      const lot = await openLot(services, params.token);
      if (query.receipt === undefined) return sendPage(reply, <FindPage lot={lot} />);
      const typed = typedText.parse(query.receipt);
      const token = parseReceiptToken(typed);
      if (!token.ok) return sendRefusal(reply, <FindPage lot={lot} typed={typed} fault="malformed" />);
      return sendOn(reply, paths.receipt(lot.token, token.value));
    },
  );

  app.get<ReceiptRoute>(receiptPath, forBuyer("A buyer's own bid"), async ({ params }, reply) => {
    const lot = await openLot(services, params.token);
    const bid = await loadOwnBid(sql, lot, params.receipt).catch(nullIfRefused('unknown_receipt'));
    if (!bid) {
      return sendPage(
        reply.code(404),
        <FindPage lot={lot} typed={typedText.parse(params.receipt)} fault="unknown" />,
      );
    }
    return sendPage(reply, <ReceiptPage lot={lot} bid={bid} handover={await loadHandover(sql, lot, bid)} />);
  });

  app.get<ReceiptRoute>(withdrawPath, forBuyer('Ask before withdrawing'), async ({ params }, reply) => {
    const lot = await openLot(services, params.token);
    const bid = await loadOwnBid(sql, lot, params.receipt);
    if (bid.status === 'open') return sendPage(reply, <WithdrawPage lot={lot} bid={bid} />);
    const handover = await loadHandover(sql, lot, bid);
    return sendPage(
      reply,
      <ReceiptPage lot={lot} bid={bid} handover={handover} tooLate={bid.status !== 'withdrawn'} />,
    );
  });

  app.post<ReceiptRoute>(withdrawPath, duringBidding('Withdraw the bid'), async (request, reply) => {
    const lot = await openLot(services, request.params.token);
    const { receiptToken } = await loadOwnBid(sql, lot, request.params.receipt);
    const command = { ...submissionOf(request, lot), input: { receiptToken } };
    const done = await runCommand(services, 'withdraw', command).catch(
      nullIfRefused('bid_closed', 'stage_closed'),
    );
    return sendOn(reply, paths[done ? 'receipt' : 'withdraw'](lot.token, receiptToken));
  });
}
