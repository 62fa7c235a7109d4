import { fields, parseReceiptToken } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { runCommand } from '../../../sale/commands/run-command';
import type { Services } from '../../../foundation/services/services';
import { openLot } from '../../../sale/views/buyer-view';
import { loadHandover, loadOwnBid } from '../../../sale/views/receipt-view';
import { clearCookies, readCookie } from '../shared/cookies';
import { paths, type BuyerRoute } from '../shared/paths';
import { duringBidding, forBuyer } from '../shared/access-rules';
import { sendOn, sendPage, sendRefusal } from '../shared/send-page';
import { nullIfRefused, submissionOf } from '../shared/submission';
import { typedText } from '../ui/field';
import { FindPage } from './find-page';
import { ForgetPage } from './forget-page';
import { ReceiptPage } from './receipt-page';
import { WithdrawPage } from './withdraw-page';

type ReceiptRoute = BuyerRoute<'receipt'>;

/** Names the bid that a Withdraw page showed. A missing or damaged one matches no bid, so the buyer is asked again. */
const placedAtMs = z.coerce.number().pipe(fields.timeMs).catch(0);

export function addReceiptRoutes(app: FastifyInstance, services: Services): void {
  const { sql } = services.db;
  const receiptPath = paths.receipt(':token', ':receipt');
  const withdrawPath = paths.withdraw(':token', ':receipt');
  const forgetPath = paths.forget(':token', ':receipt');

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

  app.get<ReceiptRoute>(
    withdrawPath,
    forBuyer('Ask before withdrawing'),
    async ({ params, query }, reply) => {
      const lot = await openLot(services, params.token);
      const bid = await loadOwnBid(sql, lot, params.receipt);
      const isNewer = query.placed !== undefined && placedAtMs.parse(query.placed) !== bid.placedAtMs;
      if (bid.state === 'open')
        return sendPage(reply, <WithdrawPage lot={lot} bid={bid} isNewer={isNewer} />);
      const handover = await loadHandover(sql, lot, bid);
      return sendPage(
        reply,
        <ReceiptPage lot={lot} bid={bid} handover={handover} tooLate={bid.state !== 'withdrawn'} />,
      );
    },
  );

  app.post<ReceiptRoute>(withdrawPath, duringBidding('Withdraw the bid'), async (request, reply) => {
    const lot = await openLot(services, request.params.token);
    const { receiptToken } = await loadOwnBid(sql, lot, request.params.receipt);
    const placed = placedAtMs.parse(request.query.placed);
    const command = { ...submissionOf(request, lot), input: { receiptToken, placedAtMs: placed } };
    const done = await runCommand(services, 'withdraw', command).catch(
      nullIfRefused('bid_closed', 'stage_closed'),
    );
    if (done) return sendOn(reply, paths.receipt(lot.token, receiptToken));
    return sendOn(reply, paths.withdraw(lot.token, receiptToken), { placed });
  });

  app.get<ReceiptRoute>(
    forgetPath,
    forBuyer('Ask before forgetting a receipt'),
    async ({ params }, reply) => {
      const lot = await openLot(services, params.token);
      return sendPage(reply, <ForgetPage lot={lot} bid={await loadOwnBid(sql, lot, params.receipt)} />);
    },
  );

  app.post<ReceiptRoute>(
    forgetPath,
    forBuyer('Make the browser forget its receipt'),
    async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      const { receiptToken } = await loadOwnBid(sql, lot, request.params.receipt);
      if (readCookie(request, 'receipt') === receiptToken) clearCookies(reply, lot);
      return sendOn(reply, paths.lot(lot.token), { receipt: undefined });
    },
  );
}
