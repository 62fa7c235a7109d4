export const onboarding = {
  language: 'Lugha',
  step: 'Hatua {{step}} kati ya {{steps}}',
  welcome: {
    title: 'Karibu',
    headline: 'Tuuze pamoja',
    pool: 'Magunia yenu, mzigo mmoja.',
    bid: 'Wanunuzi hutoa bei. Ninyi mnachagua.',
    share: 'Ona mgao wako kamili.',
    spoken:
      'Uza pamoja na majirani zako. Unganisheni magunia yenu yawe mzigo mmoja. Wanunuzi hutoa bei, na wakulima huchagua. Kisha unaona mgao wako kamili. Bonyeza kitufe cha kijani uanze.',
    start: 'Anza kama mkulima mpya',
    restore: 'Nina maneno yangu 12',
  },
  name: {
    title: 'Jina lako',
    label: 'Majirani wanakuitaje?',
    hint: 'Jina la kwanza au la utani linatosha.',
    seenBy: 'Wakulima wa vikundi vyako huona jina hili. Wanunuzi hawalioni kamwe.',
  },
  words: {
    title: 'Maneno yako 12',
    intro: 'Yaandike yote 12 kwenye karatasi, kwa mpangilio. Utayahitaji ukipoteza simu hii.',
    secret: 'Usimwonyeshe mtu. Aliye nayo anaweza kutenda kama wewe.',
    written: 'Nimeshayaandika',
  },
  confirm: {
    title: 'Hakiki maneno 3',
    intro: 'Angalia karatasi yako, uandike maneno haya matatu.',
    word: 'Neno la {{number}}',
    wrong: 'Hili si neno la {{number}}. Angalia karatasi yako tena.',
    showAgain: 'Onyesha maneno tena',
  },
  restore: {
    title: 'Rejesha',
    intro: 'Andika maneno 12 ya karatasi yako, kwa mpangilio.',
    count: 'Umeandika {{typed}} kati ya 12',
    submit: 'Rejesha',
    found: 'Karibu tena, {{alias}}',
  },
} as const;
