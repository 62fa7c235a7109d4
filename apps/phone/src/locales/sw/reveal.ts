export const reveal = {
  action: 'Fungua ingizo langu',
  notOpen: 'Maingizo hufunguliwa muda wa kufunga ukiisha.',
  ready: 'Ukifungua, wakulima wengine wataona kilo zako. Kikundi huhakiki kwamba ndizo ulizofunga.',
  status: {
    revealed: 'Kikundi kimehakiki ingizo lako, na linalingana na ulilofunga.',
    rejected:
      'Ingizo lako halikulingana na ulilofunga, kwa hiyo mazao yako hayamo kwenye mauzo haya. Hakuna adhabu.',
    unrevealed:
      'Ingizo lako halikufunguliwa kwa wakati, kwa hiyo mazao yako hayamo kwenye mauzo haya. Hakuna adhabu.',
    withdrawn: 'Ingizo lako liliondolewa, kwa hiyo mazao yako hayamo kwenye mauzo haya. Hakuna adhabu.',
  },
  restoring: {
    text: 'Simu hii haina uzito uliofunga, kwa hiyo inajaribu uzito mmoja baada ya mwingine.',
    progress: 'Imejaribu hadi {{kg}}',
    quantity: 'Unakumbuka uzito?',
    hint: 'Uandike ili usisubiri. Ukikosea hakuna madhara.',
    action: 'Jaribu uzito huu',
    wrong: 'Huo si uzito uliofunga.',
  },
} as const;
