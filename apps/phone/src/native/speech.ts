import * as Speech from 'expo-speech';
import type { SpeechPort } from '../ports';

/** Android refuses a text of over 4,000 characters, so a long screen is queued in pieces that end between words. */
const PIECE = /.{1,3000}(?: |$)/gs;

export const speech: SpeechPort = {
  async hasVoice(language) {
    // Some of Android's speech engines fail when asked for their voices.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return voices.some((voice) => voice.language.split('-')[0] === language);
  },
  speak: (text, language) =>
    new Promise((resolve) => {
      const end = (): void => resolve();
      // The library would queue this behind whatever it is saying.
      speech.stop();
      const pieces = text.match(PIECE) ?? [text];
      pieces.forEach((piece, index) => {
        const onDone = index === pieces.length - 1 ? end : undefined;
        Speech.speak(piece, { language, onDone, onStopped: end, onError: end });
      });
    }),
  stop: () => void Speech.stop(),
};
