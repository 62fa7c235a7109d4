export const push = {
  reveal: 'Ni wakati wa kufungua ingizo lako. Fungua programu sasa ili ubaki kwenye mauzo.',
  grading: 'Ukaguzi umeanza. Angalia magunia ya majirani zako na uyape alama.',
  bidding: 'Wanunuzi sasa wanaweza kutoa bei. Angalia bei zao na upige kura.',
  delivery: 'Bei imekubaliwa. Peleka mazao yako na uandike uzito wake.',
  confirm: 'Baadhi ya uzito bado haujathibitishwa. Thibitisha ule uliouona.',
  settled: 'Mauzo yamekamilika. Angalia mgao wako.',
  cancelled: 'Kikundi hiki kimefutwa. Kifungue uone sababu.',
} as const;
