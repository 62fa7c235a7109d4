export const invite = {
  title: 'Alika',
  code: 'Wakulima hujiunga kwa msimbo huu',
  qr: 'Msimbo wa mraba ambao kamera ya simu husoma ili kujiunga na kikundi hiki',
  farmers: 'Alika wakulima',
  farmerMessage: 'Tuuze {{crop}} pamoja. Jiunge kwa msimbo {{code}} kabla ya {{when}}.\n{{link}}',
  buyer: 'Mtumie mnunuzi',
  buyerNote: 'Msimbo ni wa wakulima tu. Mnunuzi hupata kiungo cha kutoa bei pekee.',
  buyerMessage:
    'Tunauza {{crop}} kama mzigo mmoja. Mwisho wa kutoa bei ni {{when}}. Ona mzigo na utoe bei hapa:\n{{link}}',
  copy: 'Nakili msimbo na kiungo',
  copied: 'Msimbo na kiungo vimenakiliwa',
  copyMessage: '{{crop}}\nMsimbo wa wakulima: {{code}}\nKiungo cha wanunuzi: {{link}}',
  findBuyers: 'Ni wakati wa kutafuta wanunuzi',
  over: 'Muda wa kualika umeisha',
  closed: 'Kikundi hiki hakipokei tena wakulima wapya.',
  noCodeTitle: 'Bado hakuna msimbo',
  noCodeText: 'Msimbo utaonekana hapa simu hii ikiwasiliana na kikundi.',
} as const;
