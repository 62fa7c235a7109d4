import type { Place } from './tour';

const smallPhone = { width: 320, height: 640 };

export const PLACES = {
  'Swahili at 320 px': {
    language: 'sw',
    viewport: smallPhone,
    timezoneId: 'Africa/Dar_es_Salaam',
    terms: { crop: 'Maharagwe', currency: 'TZS', minorDigits: 2 },
    pricePerKg: 2400,
  },
  'Arabic on a tablet': {
    language: 'ar',
    viewport: { width: 1024, height: 768 },
    timezoneId: 'Africa/Cairo',
    terms: { crop: 'فاصوليا', currency: 'EGP', minorDigits: 2 },
    pricePerKg: 60,
  },
  'French at 320 px, dark and with 200% text': {
    language: 'fr',
    viewport: smallPhone,
    colorScheme: 'dark',
    textScale: 2,
    timezoneId: 'Africa/Dakar',
    terms: { crop: 'Haricots rouges', currency: 'XOF', minorDigits: 0 },
    pricePerKg: 700,
  },
} satisfies Record<string, Place>;
