export const onboarding = {
  language: 'Langue',
  step: 'Étape {{step}} sur {{steps}}',
  welcome: {
    title: 'Bienvenue',
    headline: 'Vendez ensemble',
    pool: 'Mettez vos sacs dans un seul lot.',
    bid: 'Les acheteurs proposent. Les producteurs choisissent.',
    share: 'Voyez votre part exacte.',
    spoken:
      'Vendez avec vos voisins. Mettez vos sacs dans un seul lot. Les acheteurs font des offres, et les producteurs choisissent. Ensuite, vous voyez votre part exacte. Appuyez sur le bouton vert pour commencer.',
    start: 'C’est ma première fois',
    restore: 'J’ai mes 12 mots',
  },
  name: {
    title: 'Votre nom',
    label: 'Comment vous appellent vos voisins ?',
    hint: 'Un prénom ou un surnom suffit.',
    seenBy: 'Les producteurs de vos groupes voient ce nom. Les acheteurs, jamais.',
  },
  words: {
    title: 'Vos 12 mots',
    intro:
      'Recopiez les 12 mots sur un papier, dans l’ordre et en anglais. Il vous les faudra si vous perdez ce téléphone.',
    secret: 'Ne les montrez à personne. Avec ces mots, on peut se faire passer pour vous.',
    written: 'Je les ai écrits',
  },
  confirm: {
    title: 'Vérifiez 3 mots',
    intro: 'Regardez votre papier et écrivez ces trois mots.',
    word: 'Mot numéro {{number}}',
    wrong: 'Ce n’est pas le mot numéro {{number}}. Regardez encore votre papier.',
    showAgain: 'Revoir les mots',
  },
  restore: {
    title: 'Retrouver mon compte',
    intro: 'Écrivez les 12 mots de votre papier, dans l’ordre.',
    count: 'Mots écrits : {{typed}} sur 12',
    submit: 'Retrouver mon compte',
    found: 'Bon retour, {{alias}}',
  },
} as const;
