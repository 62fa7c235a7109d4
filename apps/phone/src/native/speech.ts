import * as Speech from 'expo-speech';
import type { SpeechPort } from '../ports';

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
      Speech.speak(text, { language, onDone: end, onStopped: end, onError: end });
    }),
  stop: () => void Speech.stop(),
};
