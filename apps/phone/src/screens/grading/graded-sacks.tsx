import { useState, type ReactElement } from 'react';
import { useT } from '../../hooks';
import { Button, Row, Section, Thumbnail } from '../../ui';
import { useSackPhoto, type Sack } from './sack-photo';

/** A sack can still be reported once it is graded. The photos cost data, so they load only when the farmer asks. */
export function GradedSacks({
  sacks,
  onReport,
}: {
  sacks: Sack[];
  onReport(sack: Sack): void;
}): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  if (!open)
    return (
      <Button variant="text" icon="flag" label={t('grading.safety.open')} onPress={() => setOpen(true)} />
    );
  return (
    <Section title={t('grading.safety.whichSack')}>
      {sacks.map((sack, index) => (
        <Row
          key={sack.sackId}
          start={<SackThumbnail sack={sack} />}
          label={t('grading.position', { number: index + 1, total: sacks.length })}
          onPress={() => onReport(sack)}
        />
      ))}
    </Section>
  );
}

function SackThumbnail({ sack }: { sack: Sack }): ReactElement {
  return <Thumbnail uri={useSackPhoto(sack, 'list').value} />;
}
