export const join = {
  title: 'Jiunge na kikundi',
  code: 'Msimbo wa kikundi',
  codeHint: 'Herufi au tarakimu 6, kutoka kwa mkulima wa kikundi.',
  scan: 'Au elekeza kamera ya simu yako kwenye msimbo wa mraba ulio kwenye simu yake.',
  find: 'Ona masharti',
  closed: 'Hatua imefungwa: kikundi hiki hakipokei tena wakulima wapya.',
  members_one: 'Mkulima {{count}} amejiunga',
  members_other: 'Wakulima {{count}} wamejiunga',
  intro: 'Soma masharti kabla ya kujiunga. Unaweza kutoka kabla hujafunga ingizo.',
  already: 'Tayari uko katika kikundi hiki.',
  spoken:
    'Kikundi hiki kinauza {{crop}}. {{premium}} ya bei ni nyongeza kwa magunia bora. Usafiri ni {{transport}} kwa mzigo wote. Funga ingizo lako kabla ya {{when}}.',
  submit: 'Jiunge na kikundi hiki',
  open: 'Fungua kikundi',
} as const;
