export const invite = {
  title: 'Inviter',
  code: 'Les producteurs entrent avec ce code',
  qr: 'Un code carré à lire avec la caméra d’un téléphone pour rejoindre ce groupe',
  farmers: 'Inviter des producteurs',
  farmerMessage:
    'Vendons ensemble notre récolte : {{crop}}. Rejoignez le groupe avec le code {{code}} avant le {{when}}.\n{{link}}',
  buyer: 'Envoyer à un acheteur',
  buyerNote:
    'Le code est seulement pour les producteurs. L’acheteur reçoit juste le lien pour faire une offre.',
  buyerMessage:
    'Nous vendons notre récolte en un seul lot : {{crop}}. Fin des offres le {{when}}. Voyez le lot et faites votre offre ici :\n{{link}}',
  copy: 'Copier le code et le lien acheteur',
  copied: 'Code et lien acheteur copiés',
  copyMessage: '{{crop}}\nCode pour les producteurs : {{code}}\nLien pour les acheteurs : {{link}}',
  findBuyers: 'C’est le moment de chercher des acheteurs',
  over: 'Les invitations sont terminées',
  closed: 'Ce groupe ne prend plus de nouveaux producteurs.',
  noCodeTitle: 'Pas encore de code',
  noCodeText: 'Le code s’affichera ici quand ce téléphone aura pu joindre le groupe.',
} as const;
