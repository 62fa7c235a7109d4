import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, Row, Section, Total, WideNote } from '../../ui';
import type { Line, LineSection } from './share-lines';

export function Lines({ lines }: { lines: Line[] }): ReactElement {
  return (
    <View>
      {lines.map(({ total, note, ...line }, at) =>
        total ? (
          <Total key={at} {...line} note={note} />
        ) : (
          <Row key={at} {...line}>
            <WideNote text={note} />
          </Row>
        ),
      )}
    </View>
  );
}

export function LineSections({ sections }: { sections: LineSection[] }): ReactElement[] {
  return sections.map(({ title, lines, footnote }) => (
    <Section key={title} title={title}>
      <Lines lines={lines} />
      {footnote ? <Footnote text={footnote} /> : null}
    </Section>
  ));
}
