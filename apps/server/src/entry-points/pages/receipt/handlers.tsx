import { fields, parseReceiptToken } from '@crop-pool/core';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { runCommand } from '../../../sale/commands/run-command';
import { loadHandover, loadOwnBid } from '../../../sale/views/receipt-view';
import { clearCookies, readCookie } from '../shared/cookies';
import type { LotRequest } from '../shared/lot-request';
import { paths } from '../shared/paths';
import { redirectTo, sendPage, sendRefusal } from '../shared/send-page';
import { nullIfRefused, submittedRequestId } from '../shared/submission';
import { typedText } from '../ui/field';
import { FindPage } from './find-page';
import { ForgetPage } from './forget-page';
import { ReceiptPage } from './receipt-page';
import { WithdrawPage } from './withdraw-page';

/** Names the bid that a Withdraw page showed. A missing or damaged one matches no bid, so the buyer is asked again. */
const placedAtMs = z.coerce.number().pipe(fields.timeMs).catch(0);

export function findReceipt({ lot, request, reply }: LotRequest): FastifyReply {
  if (request.query.receipt === undefined) return sendPage(reply, <FindPage lot={lot} />);
  const typed = typedText.parse(request.query.receipt);
  const token = parseReceiptToken(typed);
  if (!token.ok) return sendRefusal(reply, <FindPage lot={lot} typed={typed} fault="malformed" />);
  return redirectTo(reply, paths.receipt(lot.token, token.value));
}

export async function showReceipt({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  const bid = await loadOwnBid(sql, lot, request.params.receipt).catch(nullIfRefused('unknown_receipt'));
  const typed = typedText.parse(request.params.receipt);
  if (!bid) return sendPage(reply.code(404), <FindPage lot={lot} typed={typed} fault="unknown" />);
  return sendPage(reply, <ReceiptPage lot={lot} bid={bid} handover={await loadHandover(sql, lot, bid)} />);
}

export async function askToWithdraw({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  const bid = await loadOwnBid(sql, lot, request.params.receipt);
  const { placed } = request.query;
  const isNewer = placed !== undefined && placedAtMs.parse(placed) !== bid.placedAtMs;
  if (bid.state === 'open') return sendPage(reply, <WithdrawPage lot={lot} bid={bid} isNewer={isNewer} />);
  const handover = await loadHandover(sql, lot, bid);
  const tooLate = bid.state !== 'withdrawn';
  return sendPage(reply, <ReceiptPage lot={lot} bid={bid} handover={handover} tooLate={tooLate} />);
}

export async function withdraw(call: LotRequest): Promise<FastifyReply> {
  const { services, sql, lot, caller, request, reply } = call;
  const { receiptToken } = await loadOwnBid(sql, lot, request.params.receipt);
  const input = { receiptToken, placedAtMs: placedAtMs.parse(request.query.placed) };
  const sent = runCommand(services, 'withdraw', { caller, requestId: submittedRequestId(request), input });
  const done = await sent.catch(nullIfRefused('bid_closed', 'stage_closed'));
  if (done) return redirectTo(reply, paths.receipt(lot.token, receiptToken));
  return redirectTo(reply, paths.withdraw(lot.token, receiptToken), { placed: input.placedAtMs });
}

export async function askToForget({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  return sendPage(reply, <ForgetPage lot={lot} bid={await loadOwnBid(sql, lot, request.params.receipt)} />);
}

export async function forget({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  const { receiptToken } = await loadOwnBid(sql, lot, request.params.receipt);
  if (readCookie(request, 'receipt') === receiptToken) clearCookies(reply, lot);
  return redirectTo(reply, paths.lot(lot.token), { receipt: undefined });
}
