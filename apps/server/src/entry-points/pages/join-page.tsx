import { joinAppLink, parseJoinCode, Refusal } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import type { RouteRule } from '../http/route-rules';
import { joinPagePath } from '../../foundation/pool/terms';
import { sendPage } from './shared/send-page';
import { Medallion } from './ui/icon';
import { Layout } from './ui/layout';
import { Code } from './ui/parts';
import { useVisit } from './shared/visit';

function JoinPage({ code }: { code: string }): VNode {
  const { t } = useVisit();
  return (
    <Layout title={t('pages.join.title')} context={t('pages.join.context')} bare>
      <Medallion icon="sack" />
      <section class="plate">
        <h2>{t('pages.join.code')}</h2>
        <Code id="join-code" code={code} group={3} />
      </section>
      <a class="button solid" href={joinAppLink(code)}>
        {t('pages.join.open')}
      </a>
      <section class="tight">
        <h2>{t('pages.join.noApp')}</h2>
        <ol class="steps">
          <li>{t('pages.join.keep')}</li>
          <li>{t('pages.join.install')}</li>
          <li>{t('pages.join.type')}</li>
        </ol>
      </section>
    </Layout>
  );
}

/** It has no database to ask, so it cannot be used to find out which codes exist. */
export function addJoinRoute(app: FastifyInstance): void {
  const rule: RouteRule = { who: 'anyone', summary: 'Show a join code, and open the app with it' };
  app.get<{ Params: { code: string } }>(
    joinPagePath(':code'),
    { config: { rule } },
    async ({ params }, reply) => {
      const code = parseJoinCode(params.code);
      if (!code.ok) throw new Refusal('not_found');
      return sendPage(reply, <JoinPage code={code.value} />);
    },
  );
}
