export const reveal = {
  action: 'Ouvrir mon apport',
  notOpen: 'L’ouverture commence à la fin de l’étape des apports.',
  ready:
    'Quand vous l’ouvrez, les autres producteurs voient vos kilos. Le groupe vérifie que c’est bien ce que vous avez scellé.',
  status: {
    revealed: 'Le groupe a vérifié votre apport : c’est bien ce que vous avez scellé.',
    rejected:
      'Votre apport était différent de ce que vous avez scellé, donc votre récolte n’est pas dans cette vente. Il n’y a aucune sanction.',
    unrevealed:
      'Votre apport n’a pas été ouvert à temps, donc votre récolte n’est pas dans cette vente. Il n’y a aucune sanction.',
    withdrawn:
      'Votre apport a été retiré, donc votre récolte n’est pas dans cette vente. Il n’y a aucune sanction.',
  },
  restoring: {
    text: 'Ce téléphone n’a pas le poids que vous avez scellé. Il essaie donc tous les poids, un par un.',
    progress: 'Essayé jusqu’à {{kg}}',
    quantity: 'Vous vous souvenez du poids ?',
    hint: 'Écrivez-le pour ne pas attendre. Si vous vous trompez, ce n’est pas grave.',
    action: 'Essayer ce poids',
    wrong: 'Ce n’est pas le poids que vous avez scellé.',
  },
} as const;
