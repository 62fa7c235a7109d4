import { HOUR_MS, type CommandInput } from '@crop-pool/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { runCommand } from '../../../sale/commands/run-command';
import type { Services } from '../../../foundation/services/services';
import { findOutcomes } from '../../../foundation/requests/outcomes';
import { openLot } from '../../../sale/views/buyer-view';
import { loadOwnBid, type OwnBid } from '../../../sale/views/receipt-view';
import { keepCookie, readCookie } from '../shared/cookies';
import { knownBid } from '../shared/known-bid';
import { ShutPage } from './shut-page';
import { paths, type BuyerRoute } from '../shared/paths';
import { duringBidding } from '../shared/access-rules';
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
    placed.phone === bid.phone &&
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
    const earlier = receiptToken
      ? await loadOwnBid(sql, lot, receiptToken)
      : await knownBid(sql, request, lot);
    const replaces = earlier?.state === 'open';
    const draft = { ...typed, receiptToken: earlier?.receiptToken };
    const bid = bidOf(draft);
    const shut = lot.stage !== 'bidding';

    if (attempts.receiptToken && earlier && bid && isSameBid(earlier, bid) && (shut || replaces)) {
      return sendPage(reply, <AlreadyPlacedPage lot={lot} draft={draft} bid={earlier} />);
    }
    if (shut) return sendRefusal(reply, <ShutPage lot={lot} bid={earlier} refusedBid />);
    if (!bid || draft.lotKg !== lot.totalKg) {
      return sendRefusal(
        reply,
        <FormPage lot={lot} draft={draftForForm(reply, lot, draft)} replaces={replaces} sent />,
      );
    }

    const offer = { ...bid, lotKg: lot.totalKg, validUntilMs: lot.nowMs + bid.validHours * HOUR_MS };
    return sendPage(
      reply,
      <ReviewPage
        lot={lot}
        draft={draft}
        offer={offer}
        earlier={earlier}
        hasCookies={readCookie(request, 'form') !== undefined}
        requestId={attempts.nextRequestId}
      />,
    );
  }

  app.get<BuyerRoute>(
    paths.form(':token'),
    duringBidding('The bid form by itself'),
    async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      const typed = readDraft(request.query, lot, visitOf(request).locale);
      const earlier = await knownBid(sql, request, lot);
      if (lot.stage !== 'bidding') return sendRefusal(reply, <ShutPage lot={lot} bid={earlier} />);
      const draft = draftForForm(reply, lot, {
        ...typed,
        receiptToken: typed.receiptToken ?? earlier?.receiptToken,
      });
      return sendPage(reply, <FormPage lot={lot} draft={draft} replaces={earlier?.state === 'open'} />);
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
      if (!input) return review(request, reply);
      const { caller, requestId } = submissionOf(request, lot);
      // This review was drawn before the browser placed its bid, so it did not say that it would replace that one.
      if (!input.receiptToken && (await knownBid(sql, request, lot))) {
        const isRepeat = (await findOutcomes(sql, caller, [requestId])).length > 0;
        if (!isRepeat) return review(request, reply);
      }
      const placed = await runCommand(services, 'bid', { caller, requestId, input }).catch(
        nullIfRefused('lot_changed', 'stage_closed', 'stage_not_open', 'request_id_reused'),
      );
      if (!placed) return review(request, reply);
      const { receiptToken } = placed.result;
      return sendOn(keepCookie(reply, lot, 'receipt', receiptToken), paths.receipt(lot.token, receiptToken));
    },
  );
}
