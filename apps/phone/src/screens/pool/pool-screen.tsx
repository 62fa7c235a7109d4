import { mayBeInDelivery, isOwed, saleStep, stageOf } from '@crop-pool/client';
import { isBefore } from '@crop-pool/core';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useT } from '../../hooks';
import { OpenForNeighbourNotice, OpeningNotice } from '../../parts/entry/opening-notice';
import { UnreceivedActions } from '../../parts/outbox/action-status';
import { GraceNotice } from '../../parts/pool/grace-notice';
import { DowntimeNotice } from '../../parts/pool/downtime-notice';
import { LostVote } from '../../parts/pool/lost-vote';
import { openPage, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import { CopyCodeAndLink, SendToBuyer } from '../../parts/pool/share-buttons';
import { Terms } from '../../parts/pool/terms';
import { usePoolNow } from '../../parts/pool/use-pool-now';
import { Proposals } from '../../parts/proposals/proposals';
import { ProposeButton } from '../../parts/proposals/propose';
import { useAfterBacking } from '../../parts/proposals/use-after-backing';
import { WebPageButton } from '../../parts/web-pages';
import { Button, Code, Column, IconButton, Notice } from '../../ui';
import { GradeMix } from './grade-mix';
import { LeavePool } from './leave-pool';
import { MoreTime } from './more-time';
import { Roster } from './roster';
import { SalePages } from './sale-pages';
import { GroupProgress, StepNow } from './step-now';
import { Stepper } from './stepper';
import { STEP_LOOKS } from './steps';

export const PoolScreen = poolRoute(function PoolHome({ pool, outbox }) {
  const t = useT();
  const { id, view, terms } = pool;
  const nowMs = usePoolNow(pool);
  const next = saleStep(pool, outbox, nowMs);
  const step = next === 'settled' && !view?.myShare ? 'watching' : next;
  const stage = stageOf(pool);
  const { icon, page } = STEP_LOOKS[step];
  const forSale = Boolean(view?.buyerUrl) && isBefore(stage, 'delivery');
  const isStuck = stage === 'cancelled' || (stage === 'delivery' && nowMs >= terms.deadlinesMs.delivery);
  const anotherBuyer = (
    <ProposeButton
      pool={pool}
      outbox={outbox}
      proposal={{ kind: 'new_round' }}
      variant={isStuck ? 'outline' : 'text'}
    />
  );
  const invite = (): void => router.navigate(`/invite/${id}`);

  // A proposal can be made far down the page, and its card is at the top.
  const scrollRef = useRef<ScrollView>(null);
  useAfterBacking(outbox, () => scrollRef.current?.scrollTo({ y: 0 }));

  const stepNow = <StepNow pool={pool} outbox={outbox} step={step} />;
  if (step === 'removed') {
    return (
      <PoolPage pool={pool} title={terms.crop} subtitle={undefined}>
        {stepNow}
        <UnreceivedActions outbox={outbox} />
      </PoolPage>
    );
  }
  return (
    <PoolPage
      scrollRef={scrollRef}
      pool={pool}
      title={terms.crop}
      subtitle={stage === 'cancelled' ? t('stages.cancelled') : undefined}
      tools={forSale && <IconButton onCover icon="share" label={t('pool.share')} onPress={invite} />}
      cover={stage !== 'cancelled' && <Stepper pool={pool} />}
      action={
        step === 'update_app' ? (
          <WebPageButton page="home" />
        ) : (
          page && <Button icon={icon} label={t(`pool.go.${page}`)} onPress={() => openPage(id, page)} />
        )
      }
    >
      {isOwed(step) && stepNow}
      <Proposals pool={pool} outbox={outbox} />
      <LostVote pool={pool} outbox={outbox} />
      {!isOwed(step) && stepNow}
      <UnreceivedActions outbox={outbox} />
      <OpeningNotice pool={pool} outbox={outbox} />
      <OpenForNeighbourNotice pool={pool} />
      {mayBeInDelivery(pool, nowMs) && (
        <Button
          variant="outline"
          icon="scale"
          label={t('delivery.mine.record')}
          onPress={() => openPage(id, 'delivery')}
        />
      )}
      {isStuck && anotherBuyer}
      {view ? (
        <>
          <DowntimeNotice view={view} />
          {step !== 'watching' && (
            <>
              <GraceNotice view={view} />
              <GroupProgress view={view} />
            </>
          )}
          {stage === 'seal' && (
            <Column gap="sm">
              <Code code={view.code} label={t('invite.code')} />
              <Button variant="outline" icon="qr" label={t('pool.invite')} onPress={invite} />
              <CopyCodeAndLink view={view} variant="text" />
            </Column>
          )}
          {(stage === 'grading' || stage === 'bidding') && <SendToBuyer view={view} />}
          <SalePages pool={pool} view={view} />
          {view.lot && <GradeMix lot={view.lot} />}
          <Roster pool={pool} outbox={outbox} />
          <Terms terms={terms} />
          <MoreTime pool={pool} outbox={outbox} view={view} />
          {!isStuck && anotherBuyer}
          <LeavePool pool={pool} outbox={outbox} />
        </>
      ) : (
        step !== 'not_joined' && (
          <>
            <Notice text={t('pool.unread')} />
            <Terms terms={terms} />
          </>
        )
      )}
    </PoolPage>
  );
});
