import { SECOND_MS } from '@crop-pool/core';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';

export interface PushMessage {
  token: string;
  poolId: string;
  title: string;
  body: string;
  /** How long the message is worth delivering to a phone that is switched off. */
  ttlSeconds: number;
}

/** `error` is the service's code alone, since its messages quote the token. */
export type PushTicket = { receiptId: string } | { error: string };

export interface PushSender {
  /** At most 100 messages. The tickets come in the same order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** By receipt id: an error code, or null for a message that was handed on. One that is not ready is left out. */
  receipts(receiptIds: string[]): Promise<Record<string, string | null>>;
}

export interface ExpoPushOptions {
  accessToken?: string;
  httpAgent?: Dispatcher;
}

/** The default of five minutes would let a silent service hold the workers that deadlines need. */
const PATIENCE_MS = 10 * SECOND_MS;

function expoMessage({ token, poolId, title, body, ttlSeconds }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: { poolId },
    ttl: ttlSeconds,
    channelId: 'default',
    sound: 'default',
    // Android holds any other priority back while the phone dozes.
    priority: 'high',
    // A pool's newer notification takes the place of its older one.
    tag: poolId,
  };
}

function errorOf(answer: ExpoPushReceipt): string | null {
  return answer.status === 'ok' ? null : (answer.details?.error ?? 'Unknown');
}

function ticketOf(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { receiptId: ticket.id } : { error: errorOf(ticket) as string };
}

/** A failed job's error is logged and stored, and the service's own words can quote tokens. */
function withoutTokens({ message }: Error): never {
  throw new Error(`the push service failed: ${message.replace(/Expo(nent)?PushToken\S*/g, '(token)')}`);
}

export function createExpoPush({
  accessToken,
  httpAgent = new Agent({ headersTimeout: PATIENCE_MS, bodyTimeout: PATIENCE_MS }),
}: ExpoPushOptions = {}): PushSender {
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send(messages) {
      const sent = messages.map(expoMessage);
      return (await expo.sendPushNotificationsAsync(sent).catch(withoutTokens)).map(ticketOf);
    },
    async receipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds).catch(withoutTokens);
      return Object.fromEntries(Object.entries(receipts).map(([id, receipt]) => [id, errorOf(receipt)]));
    },
  };
}
