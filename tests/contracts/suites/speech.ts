import { assert } from 'chai';
import type { SpeechPort } from '../../../apps/phone/src/ports';
import type { Contract } from './contract';

export const speechContract: Contract<{ speech: SpeechPort; installVoices(tags: string[]): void }> = {
  async 'has a voice for a language from any region, but not for one that only starts alike'({
    speech,
    installVoices,
  }) {
    installVoices(['sw-KE', 'fr', 'arn-CL']);
    const found = await Promise.all(
      (['sw', 'fr', 'ar', 'hi'] as const).map((language) => speech.hasVoice(language)),
    );
    assert.deepEqual(found, [true, true, false, false]);
  },

  async 'resolves speech that is stopped'({ speech }) {
    const speaking = speech.speak('Seal your entry before Friday.', 'en');
    speech.stop();
    assert.isUndefined(await speaking);
  },
};
