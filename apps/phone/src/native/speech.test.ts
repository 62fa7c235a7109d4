import type { SpeechOptions } from 'expo-speech';
import { testContracts } from '../../../../tests/contracts/suites';
import { speech } from './speech';

const mockEngine = { voices: [] as string[] | Error, queue: [] as (SpeechOptions & { text: string })[] };

jest.mock('expo-speech', () => ({
  async getAvailableVoicesAsync() {
    if (mockEngine.voices instanceof Error) throw mockEngine.voices;
    return mockEngine.voices.map((language) => ({ language }));
  },
  speak: (text: string, options: SpeechOptions) => mockEngine.queue.push({ text, ...options }),
  stop: async () => mockEngine.queue.splice(0).forEach(({ onStopped }) => (onStopped as () => void)()),
}));

testContracts(test, { speech: () => ({ speech, installVoices: (tags) => (mockEngine.voices = tags) }) });

test('has no voice when the engine fails', async () => {
  mockEngine.voices = new Error('Unable to get voices');
  expect(await speech.hasVoice('en')).toBe(false);
});

test('cuts off what it was saying, and names the language without a region', async () => {
  const first = speech.speak('Seal your entry.', 'en');
  void speech.speak('Funga ingizo lako.', 'sw');
  await first;
  expect(mockEngine.queue).toMatchObject([{ text: 'Funga ingizo lako.', language: 'sw' }]);
});

test('says a text that is too long for Android in pieces, and ends with the last', async () => {
  const text = 'Amina keeps KES\u00a01,250.00. '.repeat(400);
  const ended = jest.fn();
  const speaking = speech.speak(text, 'en').then(ended);
  const pieces = mockEngine.queue.map((piece) => piece.text);
  expect(pieces.join('')).toBe(text);
  expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(4000);

  for (const { onDone } of mockEngine.queue) {
    await Promise.resolve();
    expect(ended).not.toHaveBeenCalled();
    (onDone as (() => void) | undefined)?.();
  }
  await speaking;
});
