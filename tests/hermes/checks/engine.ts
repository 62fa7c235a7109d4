import { expect } from 'chai';

export const engineChecks = {
  'the VM lacks what a phone lacks'() {
    expect(globalThis).to.have.property('HermesInternal');
    const present = [
      ...['crypto', 'Buffer', 'document'].filter((name) => name in globalThis),
      ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].filter((name) => name in Intl),
    ];
    expect(present).to.eql([]);
    expect([]).not.to.have.property('toSorted');
    expect(Object).not.to.have.property('groupBy');
    expect(() => new Intl.NumberFormat('en').format(1n)).to.throw(TypeError);
  },
};
