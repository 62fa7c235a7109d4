import { HOUR_MS, type CommandInput } from '@crop-pool/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { runCommand } from '../../../sale/commands/run-command';
import type { Services } from '../../../foundation/services/services';
import { loadOwnBid, openLot, type OwnBid } from '../../../sale/views/buyer-view';
import { ShutPage } from './shut-page';
import { paths, type BuyerRoute } from '../shared/paths';
import { duringBidding } from '../shared/rules';
import { sendOn, sendPage, sendRefusal } from '../shared/send-page';
import { buyerOf, nullIfRefused, submissionOf } from '../shared/submission';
import { visitOf } from '../shared/visit';
import { loadAttempts } from './attempts';
import { FormPage } from './bid-form';
import { draftForForm, draftSecret } from './browser-key';
import { bidOf, readDraft } from './draft';
import { AlreadyPlacedPage, ReviewPage } from './review-page';

function isSameBid(placed: OwnBid, bid: CommandInput<'bid'>): boolean {
  return (
    placed.amountMinor === bid.amountMinor &&
    placed.label === bid.label &&
    placed.lotKg === bid.lotKg &&
    placed.validUntilMs === placed.placedAtMs + bid.validHours * HOUR_MS
  );
}

export function addBidRoutes(app: FastifyInstance, services: Services): void {
  const { sql } = services.db;

  /** Says where a draft stands now, whatever has happened since it was typed. It changes nothing. */
  async function review(request: FastifyRequest<BuyerRoute>, reply: FastifyReply): Promise<FastifyReply> {
    const lot = await openLot(services, request.params.token);
    const typed = readDraft(request.query, lot, visitOf(request).locale);
    const attempts = await loadAttempts(sql, buyerOf(request, lot), draftSecret(request, typed));
    const receiptToken = typed.receiptToken ?? attempts.receiptToken;
    const earlier = receiptToken ? await loadOwnBid(sql, lot, receiptToken) : undefined;
    const draft = { ...typed, receiptToken };
    const bid = bidOf(draft);
    const shut = lot.stage !== 'bidding';

    if (
      attempts.receiptToken &&
      earlier &&
      bid &&
      isSameBid(earlier, bid) &&
      (shut || earlier.status === 'open')
    ) {
      return sendPage(reply, <AlreadyPlacedPage lot={lot} draft={draft} bid={earlier} />);
    }
    if (shut) return sendRefusal(reply, <ShutPage lot={lot} receiptToken={receiptToken} refusedBid />);
    if (!bid || draft.lotKg !== lot.totalKg) {
      return sendRefusal(reply, <FormPage lot={lot} draft={draftForForm(reply, lot, draft)} sent />);
    }

    const offer = { ...bid, lotKg: lot.totalKg, validUntilMs: lot.nowMs + bid.validHours * HOUR_MS };
    return sendPage(
      reply,
      <ReviewPage
        lot={lot}
        draft={draft}
        offer={offer}
        earlier={earlier}
        requestId={attempts.nextRequestId}
      />,
    );
  }

  app.get<BuyerRoute>(
    paths.form(':token'),
    duringBidding('The bid form by itself'),
    async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      const draft = readDraft(request.query, lot, visitOf(request).locale);
      if (lot.stage !== 'bidding')
        return sendRefusal(reply, <ShutPage lot={lot} receiptToken={draft.receiptToken} />);
      return sendPage(reply, <FormPage lot={lot} draft={draftForForm(reply, lot, draft)} />);
    },
  );

  app.get<BuyerRoute>(
    paths.review(':token'),
    duringBidding('A bid as it was read, before it counts'),
    review,
  );

  app.post<BuyerRoute>(
    paths.review(':token'),
    duringBidding('Place the reviewed bid'),
    async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      const input = bidOf(readDraft(request.query, lot, visitOf(request).locale));
      const placed =
        input &&
        (await runCommand(services, 'bid', { ...submissionOf(request, lot), input }).catch(
          nullIfRefused('lot_changed', 'stage_closed', 'stage_not_open', 'request_id_reused'),
        ));
      return placed
        ? sendOn(reply, paths.receipt(lot.token, placed.result.receiptToken))
        : review(request, reply);
    },
  );
}
