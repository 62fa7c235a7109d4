export const join = {
  title: 'Únase a un grupo',
  code: 'Código del grupo',
  codeHint: '6 letras o números. Pídalo a un agricultor del grupo.',
  scan: 'O apunte su cámara al código cuadrado en la pantalla de esa persona.',
  find: 'Ver las condiciones',
  closed: 'Etapa cerrada: este grupo ya no recibe más agricultores.',
  members_one: 'Ya se unió {{count}} agricultor',
  members_many: 'Ya se unieron {{count}} agricultores',
  members_other: 'Ya se unieron {{count}} agricultores',
  intro: 'Lea las condiciones antes de unirse. Puede salirse mientras no haya sellado un aporte.',
  already: 'Usted ya está en este grupo.',
  spoken:
    'Este grupo vende {{crop}}. El {{premium}} del precio premia los mejores sacos. El transporte de todo el lote cuesta {{transport}}. Selle su aporte antes del {{when}}.',
  submit: 'Unirme a este grupo',
  open: 'Abrir el grupo',
} as const;
