export const lock = {
  pin: 'Code PIN',
  enter: 'Tapez votre code PIN',
  unlock: 'Ouvrir',
  eraseDigit: 'Effacer le dernier chiffre',
  wrong_one: 'Mauvais code PIN. Encore {{count}} essai, puis il faudra attendre.',
  wrong_many: 'Mauvais code PIN. Encore {{count}} essais, puis il faudra attendre.',
  wrong_other: 'Mauvais code PIN. Encore {{count}} essais, puis il faudra attendre.',
  wait: 'Trop d’erreurs. Réessayez dans {{duration}}.',
  newTitle: 'Votre code PIN',
  choose: 'Choisissez un code PIN',
  chooseHint: 'De 4 à 6 chiffres. Il ouvre l’application sur ce téléphone.',
  repeat: 'Retapez le même code PIN',
  differed: 'Les deux codes PIN étaient différents. Recommencez.',
  forgot: 'Code PIN oublié',
  forgotIntro:
    'Écrivez vos 12 mots pour choisir un nouveau code PIN. Tout votre travail reste sur ce téléphone.',
  lostWords: 'J’ai perdu mes 12 mots',
  startOver: {
    title: 'Effacer les données de l’application sur ce téléphone ?',
    text: 'Tout ce qui n’est pas encore envoyé sera perdu.',
    warning: 'Sans vos 12 mots, vous ne pourrez plus jamais revenir dans vos groupes.',
    confirm: 'Effacer et recommencer',
  },
  keyLost: {
    title: 'Ce téléphone a perdu sa clé',
    text: 'Vos groupes ne sont pas perdus : vous les retrouvez avec vos 12 mots. Il faudra refaire ce qui n’était pas encore envoyé.',
  },
  unreadable: {
    title: 'Vos données ne s’ouvrent pas',
    text: 'Rien n’a été effacé. Redémarrez le téléphone ou mettez l’application à jour, puis réessayez.',
    giveUp: 'Ça ne s’ouvre toujours pas',
  },
  erased: {
    title: 'Vos données ont été effacées',
    text: 'Le service ne connaît plus ce producteur. Cela arrive quand les données sont effacées depuis un autre téléphone.',
    clear: 'Vider et recommencer',
  },
} as const;
