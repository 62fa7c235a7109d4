export const seal = {
  quantity: 'Combien allez-vous apporter ?',
  bags: {
    open: 'Compter en sacs',
    count: 'Nombre de sacs',
    each: 'Poids d’un sac',
    total: 'En tout',
    use: 'Utiliser ce poids',
  },
  grade: 'Comment est votre récolte ?',
  gradeMissing: 'Choisissez une qualité.',
  grades: { A: 'Très bonne', B: 'Bonne', C: 'Moyenne' },
  spokenGrade: 'Qualité {{grade}} : {{meaning}}',
  photo: {
    title: 'Photo de votre sac',
    take: 'Prendre une photo',
    retake: 'Reprendre la photo',
    missing: 'Prenez une photo de votre sac.',
  },
  camera: {
    guide: 'Montrez seulement la récolte. Pas de personnes, pas de noms écrits.',
    shutter: 'Prendre la photo',
    review: 'La récolte est-elle nette et bien éclairée, sans personne ni nom écrit ?',
    use: 'Garder cette photo',
    deniedTitle: 'La caméra n’est pas autorisée',
    deniedText:
      'Vos voisins notent votre récolte sur photo : il en faut donc une pour votre apport. Autorisez la caméra, puis revenez ici.',
    settings: 'Paramètres du téléphone',
    failed:
      'La caméra n’a pas marché. Fermez les autres applications qui l’utilisent, vérifiez qu’il reste de la place sur le téléphone, puis réessayez.',
  },
  autoReveal: 'Ouvrir mon apport à ma place quand l’ouverture commence',
  autoRevealOn: 'Pour cela, ce téléphone doit avoir du réseau pendant l’ouverture.',
  autoRevealOff:
    'Vous devrez revenir l’ouvrir pendant l’ouverture, sinon votre récolte ne sera pas dans la vente.',
  action: 'Sceller mon apport',
  confirm: {
    title: 'C’est bien ça ?',
    text: 'Un apport scellé ne peut plus jamais changer.',
    yes: 'Oui, sceller',
    no: 'Changer quelque chose',
  },
  weight: 'Poids',
  ownGrade: 'Qualité selon vous',
  refused: 'Votre apport n’est pas encore scellé',
  willOpen:
    'S’il a du réseau, ce téléphone ouvrira votre apport quand l’ouverture commencera. Revenez vérifier à ce moment-là.',
  ended: 'L’étape des apports est terminée. Retournez au groupe pour la suite.',
  closedTitle: 'Étape terminée',
  closedText: 'Ce groupe ne prend plus d’apports.',
} as const;
