export const pool = {
  steps: {
    seal: {
      title: 'Scellez votre apport',
      text: 'Dites combien vous allez apporter, et prenez votre récolte en photo.',
    },
    seal_saved: {
      title: 'Votre apport est en route',
      text: 'Il compte seulement quand il arrive au groupe. Restez là où il y a du réseau.',
    },
    sealed: {
      title: 'Votre apport est scellé',
      text: 'Personne ne peut voir vos kilos avant la fin de l’étape des apports.',
    },
    reveal: {
      title: 'Ouvrez votre apport',
      text: 'Ouvrez-le avant l’heure de fin, sinon votre récolte ne sera pas dans la vente.',
    },
    restoring: {
      title: 'Recherche de votre apport',
      text: 'Ce téléphone cherche le poids que vous avez scellé.',
    },
    opening_not_found: {
      title: 'Votre apport est introuvable',
      text: 'Ouvrez-le sur le téléphone où vous l’avez scellé.',
    },
    reveal_saved: {
      title: 'Votre apport s’ouvre',
      text: 'Il compte seulement quand il arrive au groupe. Restez là où il y a du réseau.',
    },
    revealed: {
      title: 'Votre récolte est dans la vente',
      text: 'La notation commencera quand les autres auront ouvert leur apport.',
    },
    grade: {
      title: 'Notez les sacs de vos voisins',
      text: 'Regardez chaque photo et donnez-lui trois notes.',
    },
    graded: {
      title: 'Vous avez fini de noter',
      text: 'Les acheteurs pourront faire leurs offres quand les autres auront fini.',
    },
    await_bids: {
      title: 'On attend les offres',
      text: 'Envoyez le lien acheteur aux acheteurs que vous connaissez.',
    },
    vote: {
      title: 'Votez pour une offre',
      text: 'Regardez les offres des acheteurs pour tout le lot, et choisissez-en une.',
    },
    voted: {
      title: 'Vous avez voté',
      text: 'Vous pouvez changer votre vote tant qu’aucune offre n’est acceptée.',
    },
    record: { title: 'Livrez votre récolte', text: 'Pesez-la devant un voisin, puis inscrivez le poids.' },
    confirm: {
      title: 'Un voisin a besoin de vous',
      text: 'Confirmez ses kilos si vous les avez vus sur la balance.',
    },
    await_confirmation: {
      title: 'Demandez à un voisin de confirmer',
      text: 'Vos kilos comptent quand un autre producteur les confirme sur son téléphone.',
    },
    delivered: {
      title: 'Vos kilos sont confirmés',
      text: 'Votre part sera définitive à la fin de la livraison.',
    },
    closing: { title: 'Le temps est fini', text: 'Ce téléphone attend que le groupe annonce la suite.' },
    watching: {
      title: 'Vous regardez seulement cette vente',
      text: 'Vous n’avez pas scellé d’apport, donc votre récolte n’est pas dedans. Il n’y a aucune sanction.',
    },
    settled: { title: 'Votre part est calculée', text: 'Vous gardez {{amount}}.' },
    cancelled: { title: 'Ce groupe a été annulé', text: 'Rien n’a été vendu, et personne ne doit rien.' },
    not_joined: { title: 'Vous n’êtes pas dans ce groupe', text: 'Le groupe n’a pas accepté votre demande.' },
    leaving: {
      title: 'Vous quittez ce groupe',
      text: 'Il sortira de votre liste quand il aura reçu votre demande.',
    },
  },
  cancelled: {
    no_entries: 'Personne n’a scellé d’apport à temps. Personne ne doit rien.',
    too_few_revealed: 'Moins de deux apports ont été ouverts. Personne ne doit rien.',
    too_few_left: 'Il restait un seul apport dans la vente. Personne ne doit rien.',
    no_bid_accepted: 'Aucune offre n’a eu assez de votes à temps. Personne ne doit rien.',
    nothing_delivered: 'Aucun poids livré n’a été confirmé à temps. Personne ne doit rien.',
  },
  title: 'Groupe',
  missing: {
    title: 'Ce groupe n’est pas dans votre liste',
    text: 'Rejoignez-le avec son code, ou retournez à vos groupes.',
  },
  unread:
    'Ce téléphone n’a pas encore les informations du groupe. Le code et les producteurs s’afficheront ici dès qu’il les aura.',
  sellersOnly: 'Seuls les producteurs qui ont leur récolte dans la vente peuvent voir cela.',
  notYet: 'Rien ici pour le moment',
  backToPool: 'Retour au groupe',
  spokenStep: '{{title}}. {{text}}',
  stepper: 'Étape {{number}} sur {{total}} : {{stage}}',
  grace:
    'On ne peut plus inscrire de poids. Le groupe attend les confirmations jusqu’au {{time}}. Confirmez tous les poids que vous avez vus.',
  stamps: {
    sealed: 'Scellé',
    revealed: 'Vérifié',
    rejected: 'Rejeté',
    graded: 'Noté',
    voted: 'A voté',
    recorded: 'Inscrit',
    confirmed: 'Confirmé',
    settled: 'Terminé',
  },
  go: {
    seal: 'Préparer mon apport',
    reveal: 'Voir mon apport',
    grade: 'Commencer à noter',
    bids: 'Voir les offres',
    delivery: 'Voir la livraison',
    share: 'Voir ma part',
  },
  progress: {
    seal: 'Apports scellés : {{done}} sur {{total}}',
    reveal: 'Apports ouverts : {{done}} sur {{total}}',
    delivery: 'Poids confirmés : {{done}} sur {{total}}',
  },
  share: 'Partager ce groupe',
  invite: 'Inviter par lien ou code QR',
  pages: 'Votre vente',
  myEntry: 'Mon apport',
  entrySummary: '{{kg}}, qualité {{grade}}',
  mix: {
    title: 'Qualités du lot',
    grade: 'Qualité {{grade}} ({{percent}})',
    ungraded: 'Sans note ({{percent}})',
    total: 'Lot entier',
    note: 'Des voisins ont jugé ces qualités sur photo.',
    weakNote:
      'Des voisins ont jugé ces qualités sur photo. Avec si peu de producteurs, cela donne seulement une idée.',
  },
  roster: {
    title: 'Producteurs',
    note: 'Toute personne qui a le code peut entrer. Vérifiez que vous connaissez chaque nom.',
    all: 'Voir tous les producteurs',
    me: '{{alias}} (vous)',
    noName: 'Nom effacé',
    joined: 'Membre depuis le {{time}}',
    notSealed: 'Pas encore scellé',
    watching: 'Pas dans la vente',
  },
  moreTime: {
    title: 'Besoin de plus de temps ?',
    text: 'Si assez de producteurs le demandent, cette étape et les suivantes finissent un jour plus tard.',
    tally: 'Producteurs qui demandent : {{asked}}. Il en faut {{needed}}.',
    added_one: '{{count}} jour a déjà été ajouté.',
    added_many: '{{count}} jours ont déjà été ajoutés.',
    added_other: '{{count}} jours ont déjà été ajoutés.',
    ask: 'Demander un jour de plus',
    stop: 'Retirer ma demande',
  },
  leave: {
    action: 'Quitter ce groupe',
    title: 'Quitter ce groupe ?',
    text: 'Vous pourrez revenir avec le code, mais seulement avant la fin de l’étape des apports.',
    confirm: 'Oui, quitter',
  },
} as const;
