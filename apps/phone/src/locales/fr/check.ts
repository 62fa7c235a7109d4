export const check = {
  checks: {
    premium_rate: {
      name: 'Le pourcentage de la prime',
      passed: 'C’est celui que ce téléphone a vu la première fois.',
      failed: 'Il a changé depuis que ce téléphone l’a vu la première fois.',
    },
    transport: {
      name: 'Les frais de transport',
      passed: 'Ce sont ceux que ce téléphone a vus la première fois.',
      failed: 'Ils ont changé depuis que ce téléphone les a vus la première fois.',
    },
    my_entry: {
      name: 'Votre apport',
      passed: 'C’est bien ce que vous avez scellé.',
      failed: 'Ce n’est pas ce que vous avez scellé.',
    },
    seals: {
      name: 'Les apports scellés',
      passed: 'Aucun n’a changé depuis que ce téléphone l’a vu. Apports vérifiés : {{number}}.',
      failed: 'Apports scellés qui ont changé depuis que ce téléphone les a vus : {{number}}.',
    },
    openings: {
      name: 'Les apports ouverts',
      passed: 'Chacun est bien ce qui a été scellé. Apports vérifiés : {{number}}.',
      failed: 'Apports différents de ce qui a été scellé : {{number}}.',
    },
    quantities: {
      name: 'Les poids promis',
      passed: 'Aucun n’a changé depuis l’ouverture. Poids vérifiés : {{number}}.',
      failed: 'Poids qui ont changé depuis l’ouverture : {{number}}.',
    },
    bid: {
      name: 'L’offre acceptée',
      passed: 'C’est le montant que ce téléphone a vu pendant les offres.',
      failed: 'Ce n’est pas l’offre que ce téléphone a vue.',
    },
    my_weight: {
      name: 'Le poids compté pour vous',
      passed: 'C’est le poids qu’on vous a montré.',
      failed: 'Ce n’est pas le poids qu’on vous a montré.',
    },
    weights: {
      name: 'Les poids et les points du partage',
      passed: 'Ils correspondent aux livraisons et aux notes. Producteurs vérifiés : {{number}}.',
      failed: 'Producteurs dont les chiffres ne correspondent pas aux livraisons et aux notes : {{number}}.',
    },
    my_premium: {
      name: 'Vos points de prime',
      passed: 'Ils correspondent à vos notes et à vos kilos.',
      failed: 'Ils ne correspondent pas à vos notes et à vos kilos.',
    },
    shares: {
      name: 'La part de chacun',
      passed: 'Ce téléphone a refait les calculs et trouve la même chose. Parts vérifiées : {{number}}.',
      failed: 'Parts où ce téléphone trouve un autre montant : {{number}}.',
    },
  },
  title: 'Vérifier les comptes',
  working: 'Ce téléphone recalcule chaque part…',
  again: 'Vérifier encore',
  verdict: {
    passed: {
      title: 'Tout est juste',
      text: 'Ce téléphone a fait les calculs lui-même. Il a comparé les comptes du groupe à ce qu’il a vu pendant la vente.',
    },
    not_seen: {
      title: 'Les calculs sont justes',
      text: 'Ce téléphone n’a trouvé aucune erreur. Il n’a pas vu toute la vente : demandez à un voisin de vérifier aussi.',
    },
    failed: {
      title: 'Quelque chose ne correspond pas',
      text: 'Montrez cette page à votre groupe avant de distribuer l’argent. Demandez aux autres de vérifier aussi sur leur téléphone.',
    },
  },
  outcomes: {
    failed: 'Ne correspond pas',
    not_seen: 'Ce téléphone n’a pas pu vérifier',
    passed: 'Vérifié et juste',
  },
  notSeen: 'Ce téléphone ne l’a pas vu à ce moment-là.',
  beyond: {
    title: 'Aucun téléphone ne peut vérifier',
    scores: 'Si les notes du milieu viennent des vraies notes, car les notes de chacun sont secrètes.',
    truth: 'Si les photos et les poids confirmés sont vrais.',
    people: 'Si chaque nom est une personne différente.',
  },
} as const;
