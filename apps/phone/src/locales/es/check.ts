export const check = {
  checks: {
    premium_rate: {
      name: 'El porcentaje de la prima',
      passed: 'Es el mismo que este teléfono vio la primera vez.',
      failed: 'Cambió desde que este teléfono lo vio por primera vez.',
    },
    transport: {
      name: 'El costo del transporte',
      passed: 'Es el mismo que este teléfono vio la primera vez.',
      failed: 'Cambió desde que este teléfono lo vio por primera vez.',
    },
    my_entry: {
      name: 'Su aporte',
      passed: 'Es lo que usted selló.',
      failed: 'No es lo que usted selló.',
    },
    seals: {
      name: 'Los sellos',
      passed: 'Ninguno cambió desde que este teléfono lo vio. Sellos revisados: {{number}}.',
      failed: 'Sellos que cambiaron desde que este teléfono los vio: {{number}}.',
    },
    openings: {
      name: 'Los aportes abiertos',
      passed: 'Cada uno coincide con su sello. Aportes revisados: {{number}}.',
      failed: 'Aportes que no coinciden con su sello: {{number}}.',
    },
    quantities: {
      name: 'Los kilos prometidos',
      passed: 'Ningún aporte cambió de peso desde que se abrió. Aportes revisados: {{number}}.',
      failed: 'Aportes que cambiaron de peso desde que se abrieron: {{number}}.',
    },
    bid: {
      name: 'La oferta aceptada',
      passed: 'Es el monto que este teléfono vio durante las ofertas.',
      failed: 'No es la oferta que este teléfono vio.',
    },
    my_weight: {
      name: 'Los kilos que se le contaron',
      passed: 'Son los mismos que se le mostraron.',
      failed: 'No son los que se le mostraron.',
    },
    weights: {
      name: 'Los kilos y puntos del reparto',
      passed: 'Cuadran con las entregas y la calificación. Agricultores revisados: {{number}}.',
      failed: 'Agricultores con números que no cuadran con las entregas y la calificación: {{number}}.',
    },
    my_premium: {
      name: 'Sus puntos de prima',
      passed: 'Cuadran con sus notas y sus kilos.',
      failed: 'No cuadran con sus notas y sus kilos.',
    },
    shares: {
      name: 'La parte de cada uno',
      passed: 'Este teléfono volvió a sacar las cuentas y le dio lo mismo. Partes revisadas: {{number}}.',
      failed: 'Partes en las que a este teléfono le da otro monto: {{number}}.',
    },
  },
  title: 'Revisar las cuentas',
  working: 'Este teléfono está calculando otra vez cada parte…',
  again: 'Revisar de nuevo',
  verdict: {
    passed: {
      title: 'Todo cuadra',
      text: 'Este teléfono sacó sus propias cuentas y comparó las del grupo con lo que vio durante la venta.',
    },
    not_seen: {
      title: 'Las sumas cuadran',
      text: 'Este teléfono no encontró errores. No vio toda la venta, así que pida a un vecino que revise también.',
    },
    failed: {
      title: 'Algo no cuadra',
      text: 'Muestre esta página a su grupo antes de que se reparta dinero. Pídales que revisen también en sus teléfonos.',
    },
  },
  outcomes: {
    failed: 'No cuadra',
    not_seen: 'Este teléfono no pudo revisar',
    passed: 'Revisado y correcto',
  },
  notSeen: 'Este teléfono no lo vio en su momento.',
  beyond: {
    title: 'Ningún teléfono puede revisar',
    scores: 'Si las notas del medio salen de las notas reales, porque las de cada uno son secretas.',
    truth: 'Si las fotos y los kilos confirmados son verdaderos.',
    people: 'Si cada nombre es una persona distinta.',
  },
} as const;
