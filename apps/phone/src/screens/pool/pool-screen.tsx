import { waitingActions } from '@crop-pool/client';
import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';
import { useTexts } from '../../hooks';
import { OpeningNotice } from '../../parts/entry/opening-notice';
import { UploadProgress } from '../../parts/outbox/outbox-row';
import { WaitingRow } from '../../parts/outbox/waiting-row';
import { openInvite, PoolPage } from '../../parts/pool/pool-page';
import { poolRoute } from '../../parts/pool/pool-route';
import { StepHeadline } from '../../parts/pool/step-headline';
import { poolDate, STEP_LOOKS } from '../../parts/pool/steps';
import { ProposalCard } from '../../parts/proposals/proposal-card';
import { useAfterBacking } from '../../parts/proposals/use-after-backing';
import { Stamp } from '../../ui';
import { GroupProgress } from './group-progress';
import { useMainAction } from './main-action';
import { NoticeStack } from './notice-stack';
import { useNotices } from './notices';
import { PoolDetails } from './pool-details';
import { StageTrack } from './stage-track';

/** The step, at most one notice, and one button. All else is folded. */
export const PoolScreen = poolRoute(function PoolHome(props) {
  const { t, format } = useTexts();
  const { pool, outbox, standing } = props;
  const { step, deadlineMs, isStopped, may } = standing;
  const { id, view, terms } = pool;
  const notices = useNotices(props);
  // Under the step, a card's buttons would be out of sight, and the pinned one would seem to answer it.
  const leadsWithProposal = notices.pressing[0]?.type === ProposalCard;
  const action = useMainAction(props);
  const waiting = waitingActions(outbox);
  const stamp =
    notices.pressing.length + waiting.length === 0 && !standing.entry?.opens && STEP_LOOKS[step].stamp;

  // A proposal can be made far down the page, and its card is at the top.
  const scrollRef = useRef<ScrollView>(null);
  useAfterBacking(() => scrollRef.current?.scrollTo({ y: 0 }));

  return (
    <PoolPage
      scrollRef={scrollRef}
      title={terms.crop}
      subtitle={view && deadlineMs === null ? poolDate(format, view) : undefined}
      tool={may.findBuyers && { icon: 'share', label: t('pool.share'), onPress: () => openInvite(id) }}
      cover={(deadlineMs !== null || step === 'settled') && <StageTrack standing={standing} />}
      action={action}
    >
      {!leadsWithProposal && <StepHeadline />}
      {stamp && <Stamp large label={t(`pool.stamps.${stamp}`)} />}
      {waiting.map(({ requestId, upload }) => upload && <UploadProgress key={requestId} upload={upload} />)}
      {step !== 'reveal' && <OpeningNotice />}
      <NoticeStack {...notices} />
      {leadsWithProposal && <StepHeadline />}
      {view && !isStopped && <GroupProgress view={view} />}
      <View>
        <WaitingRow outbox={outbox} />
        <PoolDetails {...props} />
      </View>
    </PoolPage>
  );
});
