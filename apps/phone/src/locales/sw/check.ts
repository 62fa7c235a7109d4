export const check = {
  checks: {
    premium_rate: {
      name: 'Kiwango cha nyongeza',
      passed: 'Ni kilekile simu hii ilichoona mwanzoni.',
      failed: 'Kimebadilika tangu simu hii ilipokiona mwanzoni.',
    },
    transport: {
      name: 'Gharama ya usafiri',
      passed: 'Ni ileile simu hii iliyoona mwanzoni.',
      failed: 'Imebadilika tangu simu hii ilipoiona mwanzoni.',
    },
    my_entry: {
      name: 'Ingizo lako',
      passed: 'Ni lilelile ulilofunga.',
      failed: 'Si lile ulilofunga.',
    },
    seals: {
      name: 'Mihuri ya maingizo',
      passed: 'Hakuna uliobadilika tangu simu hii ilipouona. Mihuri iliyohakikiwa: {{number}}.',
      failed: 'Mihuri iliyobadilika tangu simu hii ilipoiona: {{number}}.',
    },
    openings: {
      name: 'Maingizo yaliyofunguliwa',
      passed: 'Kila moja linalingana na muhuri wake. Yaliyohakikiwa: {{number}}.',
      failed: 'Maingizo yasiyolingana na mihuri yake: {{number}}.',
    },
    quantities: {
      name: 'Uzito ulioahidiwa',
      passed: 'Haujabadilika tangu maingizo yafunguliwe. Vipimo vilivyohakikiwa: {{number}}.',
      failed: 'Vipimo vilivyobadilika tangu maingizo yafunguliwe: {{number}}.',
    },
    bid: {
      name: 'Bei iliyokubaliwa',
      passed: 'Ni kiasi kilekile simu hii ilichoona wakati wa kutoa bei.',
      failed: 'Si bei ambayo simu hii iliona.',
    },
    my_weight: {
      name: 'Uzito wako uliohesabiwa',
      passed: 'Ni uzito uleule ulioonyeshwa.',
      failed: 'Si uzito ule ulioonyeshwa.',
    },
    weights: {
      name: 'Uzito na pointi katika mgawanyo',
      passed: 'Vinaendana na mazao yaliyofika na ukaguzi. Wakulima waliohakikiwa: {{number}}.',
      failed: 'Wakulima ambao namba zao haziendani na mazao yaliyofika na ukaguzi: {{number}}.',
    },
    my_premium: {
      name: 'Pointi zako za nyongeza',
      passed: 'Zinaendana na alama zako na uzito wako.',
      failed: 'Haziendani na alama zako na uzito wako.',
    },
    shares: {
      name: 'Kila mgao',
      passed: 'Simu hii imehesabu upya na kupata vilevile. Migao iliyohakikiwa: {{number}}.',
      failed: 'Migao ambayo simu hii inapata kiasi tofauti: {{number}}.',
    },
  },
  title: 'Hakiki hesabu',
  working: 'Simu hii inahesabu upya kila mgao…',
  again: 'Hakiki tena',
  verdict: {
    passed: {
      title: 'Kila kitu kiko sawa',
      text: 'Simu hii imepiga hesabu yenyewe, na kulinganisha kumbukumbu za kikundi na ilichoona wakati wa mauzo.',
    },
    not_seen: {
      title: 'Hesabu ziko sawa',
      text: 'Simu hii haikuona kosa. Ilikosa sehemu ya mauzo, kwa hiyo mwombe jirani ahakiki pia.',
    },
    failed: {
      title: 'Kuna kisicholingana',
      text: 'Onyesha kikundi ukurasa huu kabla pesa hazijagawiwa. Waombe wahakiki kwenye simu zao pia.',
    },
  },
  outcomes: {
    failed: 'Visivyolingana',
    not_seen: 'Simu hii haikuweza kuhakiki',
    passed: 'Vimehakikiwa, viko sawa',
  },
  notSeen: 'Simu hii haikuona wakati huo.',
  beyond: {
    title: 'Hakuna simu inayoweza kuhakiki',
    scores: 'Kwamba alama za kati zinatoka kwa alama halisi, kwa kuwa alama za kila mtu ni siri.',
    truth: 'Kwamba picha na uzito uliothibitishwa ni vya kweli.',
    people: 'Kwamba kila jina ni la mtu tofauti.',
  },
} as const;
