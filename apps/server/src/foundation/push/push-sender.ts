import { SECOND_MS } from '@crop-pool/core';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import * as z from 'zod';

export interface PushMessage {
  token: string;
  poolId: string;
  /** Whom it is for, on a phone that farmers share. */
  shortFarmerIds?: string[];
  title: string;
  body: string;
  /** How long the message is worth delivering to a phone that is switched off. */
  ttlSeconds: number;
}

/** `error` is the service's code alone, since its messages quote the token. */
type PushTicket = { receiptId: string } | { error: string };

/** The ticket's error for a message whose request failed, while others of its batch were sent. */
export const NOT_SENT = 'NotSent';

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

function expoMessage(message: PushMessage): ExpoPushMessage {
  const { token, poolId, shortFarmerIds, title, body, ttlSeconds } = message;
  return {
    to: token,
    title,
    body,
    data: { poolId, shortFarmerIds },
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

/** The service's refusal of a request whose tokens are of several Expo projects. It lists the tokens of each. */
const mixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

export function createExpoPush({
  accessToken,
  httpAgent = new Agent({ headersTimeout: PATIENCE_MS, bodyTimeout: PATIENCE_MS }),
}: ExpoPushOptions = {}): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  async function sendTogether(messages: PushMessage[]): Promise<PushTicket[]> {
    return (await expo.sendPushNotificationsAsync(messages.map(expoMessage))).map(ticketOf);
  }

  /** Another project may refuse our access token, and that must not fail the rest. */
  async function sendByProject(messages: PushMessage[], projects: string[][]): Promise<PushTicket[]> {
    const tickets = new Map<PushMessage, PushTicket | undefined>();
    for (const tokens of projects) {
      const group = messages.filter(({ token }) => tokens.includes(token));
      const answers = await sendTogether(group).catch(() => []);
      group.forEach((message, at) => tickets.set(message, answers[at]));
    }
    return messages.map((message) => tickets.get(message) ?? { error: NOT_SENT });
  }

  return {
    send: (messages) =>
      sendTogether(messages).catch((error: Error) => {
        const mixed = mixedProjects.safeParse(error).data;
        return mixed ? sendByProject(messages, Object.values(mixed.details)) : withoutTokens(error);
      }),
    async receipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds).catch(withoutTokens);
      return Object.fromEntries(Object.entries(receipts).map(([id, receipt]) => [id, errorOf(receipt)]));
    },
  };
}
