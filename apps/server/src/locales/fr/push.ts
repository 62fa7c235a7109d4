export const push = {
  reveal: 'C’est le moment d’ouvrir votre apport. Lancez l’application maintenant pour rester dans la vente.',
  grading: 'La notation a commencé. Regardez les sacs de vos voisins et notez-les.',
  bidding: 'Les acheteurs peuvent faire leurs offres. Regardez-les et votez.',
  delivery: 'Une offre a été acceptée. Livrez votre récolte et inscrivez son poids.',
  confirm: 'Des poids restent à confirmer. Confirmez ceux que vous avez vus.',
  settled: 'La vente est terminée. Voyez votre part.',
  cancelled: 'Ce groupe a été annulé. Ouvrez-le pour savoir pourquoi.',
} as const;
