import { MINUTE_MS, PROBLEMS, type Refusal } from '@crop-pool/core';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { RateLimited } from '../../foundation/services/limiter';
import { asRefusal, setRefusalStatus } from '../http/refusals';
import { useFormat } from './shared/format';
import { sendPage } from './shared/send-page';
import { Layout } from './ui/layout';
import { Message } from './ui/parts';
import { useVisit } from './shared/visit';

const ICONS = { link: 'search', request: 'warning', rate: 'clock', server: 'warning' } as const;

function kindOf({ code }: Refusal): keyof typeof ICONS {
  if (code === 'rate_limited') return 'rate';
  if (code === 'invalid_request' || code === 'body_too_large') return 'request';
  return PROBLEMS[code].status >= 500 ? 'server' : 'link';
}

function ErrorPage({ refusal }: { refusal: Refusal }): VNode {
  const { t, link, url } = useVisit();
  const format = useFormat();
  const kind = kindOf(refusal);
  const waitMinutes = refusal instanceof RateLimited ? Math.ceil(refusal.retryAfterSeconds / 60) : 0;
  const figures = { duration: format.duration(waitMinutes * MINUTE_MS) };
  return (
    <Layout title={t(`pages.trouble.${kind}.title`)} bare>
      <Message icon={ICONS[kind]} text={t(`pages.trouble.${kind}.text`, figures)} />
      {/* Each form posts to the address of its own page, so this leads back to it with nothing lost. */}
      {kind !== 'link' && (
        <a class="button solid" href={link(url)}>
          {t('pages.trouble.retry')}
        </a>
      )}
    </Layout>
  );
}

export function sendErrorPage(reply: FastifyReply, error: unknown): FastifyReply {
  const refusal = asRefusal(error, reply.log);
  return sendPage(setRefusalStatus(reply, refusal), <ErrorPage refusal={refusal} />);
}
