import { HOUR_MS, type CommandInput } from '@crop-pool/core';
import type { FastifyReply } from 'fastify';
import { findOutcomes } from '../../../foundation/requests/outcomes';
import { runCommand } from '../../../sale/commands/run-command';
import { loadOwnBid, type OwnBid } from '../../../sale/views/receipt-view';
import { keepCookie } from '../shared/cookies';
import { knownBid, type LotRequest } from '../shared/lot-request';
import { paths } from '../shared/paths';
import { redirectTo, sendPage, sendRefusal } from '../shared/send-page';
import { nullIfRefused, submittedRequestId } from '../shared/submission';
import { visitOf } from '../shared/visit';
import { loadAttempts, placedMarkOf, requestIdUnderCookie } from './attempts';
import { FormPage } from './bid-form';
import { draftForForm, ensureFormCookie } from './browser-key';
import { bidOf, readDraft } from './draft';
import { NoBiddingPage } from './no-bidding-page';
import { AlreadyPlacedPage, FormUsedPage, ReviewPage } from './review-page';

function isSameBid(placed: OwnBid, bid: CommandInput<'bid'>): boolean {
  return (
    placed.amountMinor === bid.amountMinor &&
    placed.label === bid.label &&
    placed.phone === bid.phone &&
    placed.lotKg === bid.lotKg &&
    placed.validUntilMs === placed.placedAtMs + bid.validHours * HOUR_MS
  );
}

async function hasOutcome({ sql, caller }: LotRequest, requestId: string): Promise<boolean> {
  return (await findOutcomes(sql, caller, [requestId])).length > 0;
}

export async function showForm(call: LotRequest): Promise<FastifyReply> {
  const { lot, request, reply } = call;
  const typed = readDraft(request.query, lot, visitOf(request).locale);
  const earlier = await knownBid(call);
  if (lot.stage !== 'bidding') return sendRefusal(reply, <NoBiddingPage lot={lot} bid={earlier} />);
  const receiptToken = typed.receiptToken ?? earlier?.receiptToken;
  const draft = draftForForm(reply, lot, { ...typed, receiptToken });
  return sendPage(reply, <FormPage lot={lot} draft={draft} replaces={earlier?.state === 'open'} />);
}

/** Says where a draft stands now, whatever has happened since it was typed. It changes nothing. */
export async function showReview(call: LotRequest): Promise<FastifyReply> {
  const { sql, lot, request, reply } = call;
  const typed = readDraft(request.query, lot, visitOf(request).locale);
  const attempts = await loadAttempts(call, typed);
  const receiptToken = typed.receiptToken ?? attempts.receiptToken;
  const earlier = await (receiptToken ? loadOwnBid(sql, lot, receiptToken) : knownBid(call));
  const replaces = earlier?.state === 'open';
  const draft = { ...typed, receiptToken: earlier?.receiptToken };
  const bid = bidOf(draft);
  const isBidding = lot.stage === 'bidding';

  if (attempts.receiptToken && earlier && bid && isSameBid(earlier, bid) && (!isBidding || replaces)) {
    return sendPage(reply, <AlreadyPlacedPage lot={lot} draft={draft} bid={earlier} />);
  }
  if (!isBidding) return sendRefusal(reply, <NoBiddingPage lot={lot} bid={earlier} refusedBid />);
  if (!earlier && (await hasOutcome(call, placedMarkOf(call, { ...draft, lotKg: lot.totalKg })))) {
    return sendRefusal(reply, <FormUsedPage lot={lot} />);
  }
  if (!bid || draft.lotKg !== lot.totalKg) {
    const toMend = draftForForm(reply, lot, draft);
    return sendRefusal(reply, <FormPage lot={lot} draft={toMend} replaces={replaces} sent />);
  }

  const offer = { ...bid, lotKg: lot.totalKg, validUntilMs: lot.nowMs + bid.validHours * HOUR_MS };
  const review = { lot, draft, offer, earlier, requestId: attempts.nextRequestId };
  return sendPage(reply, <ReviewPage {...review} hasCookies={ensureFormCookie(reply, lot)} />);
}

export async function placeBid(call: LotRequest): Promise<FastifyReply> {
  const { services, lot, caller, request, reply } = call;
  const draft = readDraft(request.query, lot, visitOf(request).locale);
  const input = bidOf(draft);
  if (!input) return showReview(call);
  const requestId = requestIdUnderCookie(call, draft, submittedRequestId(request));
  const mark = input.receiptToken ? null : placedMarkOf(call, draft);
  // This review was drawn before the browser placed its bid, so it did not say that it would replace that one.
  const hasBidSince = mark && ((await knownBid(call)) || (await hasOutcome(call, mark)));
  if (hasBidSince && !(await hasOutcome(call, requestId))) return showReview(call);
  const replaces = mark ? [mark] : [];
  const placed = await runCommand(services, 'bid', { caller, requestId, input, replaces }).catch(
    nullIfRefused('lot_changed', 'stage_closed', 'stage_not_open', 'request_id_reused'),
  );
  if (!placed) return showReview(call);
  const { receiptToken } = placed.result;
  return redirectTo(keepCookie(reply, lot, 'receipt', receiptToken), paths.receipt(lot.token, receiptToken));
}
