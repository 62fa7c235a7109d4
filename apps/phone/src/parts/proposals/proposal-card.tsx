import type { OpenProposal } from '@crop-pool/client';
import { decisionRule } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useAction, useFarmer, useTexts } from '../../hooks';
import { Button, Column, Icon, Inline, makeStyles, Notice, Progress, space, Text } from '../../ui';
import { SentStamp } from '../outbox/action-status';
import { usePool } from '../pool/use-pool';
import { Meaning } from './meaning';
import { usePropose } from './propose';
import { PROPOSAL_ICONS, useProposalWords } from './wording';

/** What is proposed, what it means for this farmer, how many agree, and the farmer's answer. */
export function ProposalCard({ open }: { open: OpenProposal }): ReactElement | null {
  const { t } = useTexts();
  const { pool } = usePool();
  const styles = useStyles();
  const back = useAction(usePropose());
  const { proposal, heads, headsNeeded, mine, waiting } = open;
  const farmer = useFarmer();
  const skip = useAction(() => farmer.skipProposal(pool.id, proposal));
  const words = useProposalWords(proposal);
  if (!words) return null;
  const { title, ...meaning } = words;
  const lacksKg = heads >= headsNeeded && !waiting && decisionRule(proposal).needsKg;
  const label = t(mine ? 'proposals.takeBack' : 'proposals.agree');
  return (
    <Column gap="sm" role="group" aria-label={title} style={styles.slip}>
      <Inline style={styles.head}>
        <Icon name={PROPOSAL_ICONS[proposal.kind]} />
        <Text variant="heading" level={2} style={styles.title}>
          {t('proposals.question', { title })}
        </Text>
      </Inline>
      <Meaning {...meaning} />
      {lacksKg ? (
        <Text variant="note">{t('proposals.lacksKg', { heads })}</Text>
      ) : (
        <Progress value={heads / headsNeeded} label={t('proposals.tally', { heads, needed: headsNeeded })} />
      )}
      {(mine || waiting) && <SentStamp waiting={waiting} label={t('proposals.youAgree')} />}
      {open.hasSay && (
        <Inline style={styles.answers}>
          <Button
            style={styles.agree}
            variant={mine ? 'text' : 'outline'}
            icon={mine ? undefined : 'check'}
            label={label}
            spokenLabel={`${label}: ${title}`}
            busy={back.busy}
            onPress={() => back.run(proposal, !mine)}
          />
          {!mine && !open.skipped && (
            <Button
              variant="text"
              label={t('proposals.notNow')}
              spokenLabel={`${t('proposals.notNow')}: ${title}`}
              onPress={() => skip.run()}
            />
          )}
        </Inline>
      )}
      <Notice tone="danger" text={back.error ?? skip.error} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: {
    padding: space.md,
    backgroundColor: colors.slip,
    borderTopWidth: 3,
    borderTopColor: colors.gilt,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  head: { flexWrap: 'nowrap' },
  title: { flex: 1 },
  answers: { justifyContent: 'center', rowGap: 0 },
  agree: { flexGrow: 1 },
}));
