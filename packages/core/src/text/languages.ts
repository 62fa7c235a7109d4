/** What people type beside a number, parted by spaces. Every language's words are understood in all of them. */
export interface UnitWords {
  kg: string;
  bags: string;
  /** Between a price and its unit, as in "35 per kg". */
  per: string;
  percent: string;
  /** Words such as "thousand". A number typed with one is refused, and the message names it. */
  multipliers: string;
  /** Under a pattern for the ISO codes, or the English names, of the currencies that they can mean. */
  currencies: Record<string, string>;
}

interface LanguageEntry {
  /** In its own script, since it is read by someone who may know no other. */
  name: string;
  direction: 'ltr' | 'rtl';
  units: UnitWords;
  /** What a spreadsheet in this language reads as true and false, if it has words of its own. */
  spreadsheetBooleans?: [string, string];
}

/** A language is one entry here and its folders of texts. See docs/translating.md. */
const ENTRIES = {
  en: {
    name: 'English',
    direction: 'ltr',
    units: {
      kg: 'kgs kgr kilo kilos kilogram kilograms',
      bags: 'bag bags sack sacks',
      per: 'per a',
      percent: 'percent pct',
      multipliers: 'k m mio mn mm b bn hundred thousand million millions billion',
      currencies: {
        Shilling: 'bob shilling shillings',
        Rupee: 'rupee rupees',
        Dollar: 'dollar dollars',
      },
    },
    spreadsheetBooleans: ['true', 'false'],
  },
  sw: {
    name: 'Kiswahili',
    direction: 'ltr',
    units: {
      kg: 'kilogramu',
      bags: 'gunia magunia',
      per: 'kwa kila',
      percent: 'asilimia',
      multipliers: 'mia elfu laki milioni',
      currencies: { Shilling: 'shilingi', Dollar: 'dola' },
    },
  },
  hi: {
    name: 'हिन्दी',
    direction: 'ltr',
    units: {
      kg: 'किलो किलोग्राम किग्रा केजी',
      bags: 'बोरी बोरियाँ बोरियां बोरा बोरे कट्टा कट्टे',
      per: 'प्रति',
      percent: 'प्रतिशत फीसदी फ़ीसदी',
      multipliers: 'सौ हजार हज़ार लाख करोड़ l lk lak lakh lakhs lac lacs cr crore crores',
      currencies: { Rupee: 'रु रू रुपए रुपये रुपया रूपये' },
    },
  },
  es: {
    name: 'Español',
    direction: 'ltr',
    units: {
      kg: 'kilogramo kilogramos',
      bags: 'saco sacos costal costales bulto bultos',
      per: 'por el',
      percent: 'porciento',
      multipliers: 'mil millón millones',
      currencies: { Dollar: 'dólar dólares' },
    },
    spreadsheetBooleans: ['verdadero', 'falso'],
  },
  fr: {
    name: 'Français',
    direction: 'ltr',
    units: {
      kg: 'kilogramme kilogrammes',
      bags: 'sac sacs',
      per: 'par le',
      percent: 'pourcent',
      multipliers: 'mille milliard md mds',
      currencies: { Franc: 'franc francs francscfa' },
    },
    spreadsheetBooleans: ['vrai', 'faux'],
  },
  pt: {
    name: 'Português',
    direction: 'ltr',
    units: {
      kg: 'quilo quilos quilograma quilogramas',
      bags: 'saco sacos saca sacas',
      per: 'por o a cada',
      percent: 'porcento',
      multipliers: 'cem mil mi milhão milhões bi bilhão bilhões conto contos',
      currencies: {
        MZN: 'mts metical meticais',
        AOA: 'akz kzs kwanza kwanzas',
        BRL: 'r$ real reais',
        CVE: 'esc escudo escudos',
        STN: 'db dobra dobras',
        Franc: 'franco francos francoscfa',
        Dollar: 'dólar dólares',
      },
    },
    spreadsheetBooleans: ['verdadeiro', 'falso'],
  },
  ar: {
    name: 'العربية',
    direction: 'rtl',
    units: {
      kg: 'كغ كغم كجم كلغ كيلو كيلوغرام كيلوجرام كيلوغرامات كيلوجرامات',
      bags: 'كيس كيسا أكياس شوال شوالات',
      per: 'لكل',
      percent: 'بالمئة بالمائة',
      multipliers: 'مئة ألف آلاف مليون ملايين',
      currencies: {
        Shilling: 'شلن',
        Dollar: 'دولار',
        Pound: 'جنيه جنيها ليرة',
        Dirham: 'درهم دراهم',
        Dinar: 'دج دينار دنانير',
        'Rial|Riyal': 'ريال',
        MRU: 'أوقية',
      },
    },
  },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof ENTRIES;

export const LANGUAGES = Object.keys(ENTRIES) as readonly Language[];

export const LANGUAGE_NAMES = Object.fromEntries(
  LANGUAGES.map((language) => [language, ENTRIES[language].name]),
) as Record<Language, string>;

export const UNIT_WORDS: readonly UnitWords[] = Object.values<LanguageEntry>(ENTRIES).map(
  ({ units }) => units,
);

export const SPREADSHEET_BOOLEANS: readonly string[] = Object.values<LanguageEntry>(ENTRIES).flatMap(
  ({ spreadsheetBooleans = [] }) => spreadsheetBooleans,
);

export function directionOf(language: Language): LanguageEntry['direction'] {
  return ENTRIES[language].direction;
}
