import type { SpeechPort } from '@crop-pool/phone/src/ports';

// The browser starts loading its voices at the first call, and answers it with none.
speechSynthesis.getVoices();

export const speech: SpeechPort = {
  hasVoice: async (language) =>
    speechSynthesis.getVoices().some(({ lang }) => lang.split(/[-_]/)[0] === language),
  speak: (text, language) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = utterance.onerror = () => resolve();
      // The browser would queue this behind whatever it is saying.
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
