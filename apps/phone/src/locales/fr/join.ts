export const join = {
  title: 'Rejoindre un groupe',
  code: 'Code du groupe',
  codeHint: '6 lettres ou chiffres, donnés par un producteur du groupe.',
  scan: 'Ou visez le code carré sur son écran avec votre caméra.',
  find: 'Voir les conditions',
  closed: 'Étape terminée : ce groupe ne prend plus de nouveaux producteurs.',
  members_one: '{{count}} producteur dans le groupe',
  members_many: '{{count}} producteurs dans le groupe',
  members_other: '{{count}} producteurs dans le groupe',
  intro:
    'Lisez les conditions avant de rejoindre le groupe. Vous pouvez le quitter tant que vous n’avez pas scellé d’apport.',
  already: 'Vous êtes déjà dans ce groupe.',
  spoken:
    'Ce groupe vend ce produit : {{crop}}. Sur le prix, {{premium}} vont récompenser les meilleurs sacs. Le transport coûte {{transport}} pour tout le lot. Scellez votre apport avant le {{when}}.',
  submit: 'Rejoindre ce groupe',
  open: 'Ouvrir le groupe',
} as const;
