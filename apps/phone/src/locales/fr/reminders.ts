export const reminders = {
  switch: 'Notifications',
  switchNote: 'Quand une étape commence, et avant qu’il soit trop tard.',
  channel: 'Étapes et rappels',
  denied:
    'Ce téléphone bloque les notifications de l’application. Autorisez-les dans ses paramètres, puis revenez.',
  openSettings: 'Paramètres du téléphone',
  title: '{{crop}} : il reste {{duration}}',
  owed: {
    seal: 'Scellez votre apport pour être dans la vente.',
    reveal: 'Lancez l’application pour que votre apport soit ouvert à temps.',
    grade: 'Notez les sacs de vos voisins.',
    vote: 'Regardez les offres et votez.',
    record: 'Inscrivez le poids que vous avez livré.',
    confirm: 'Un voisin vous attend pour confirmer un poids.',
    unsent: 'Votre travail n’est pas encore envoyé. Cherchez du réseau et lancez l’application.',
  },
} as const;
