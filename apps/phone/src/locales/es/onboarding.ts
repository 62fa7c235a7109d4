export const onboarding = {
  language: 'Idioma',
  step: 'Paso {{step}} de {{steps}}',
  welcome: {
    title: 'Hola',
    headline: 'Vendan juntos',
    pool: 'Junten sus sacos en un solo lote.',
    bid: 'Los compradores ofertan. Ustedes eligen.',
    share: 'Vea su parte exacta.',
    spoken:
      'Venda junto con sus vecinos. Junten sus sacos en un solo lote. Los compradores ofertan y los agricultores eligen. Luego usted ve su parte exacta. Toque el botón verde para empezar.',
    start: 'Es mi primera vez',
    restore: 'Tengo mis 12 palabras',
  },
  name: {
    title: 'Su nombre',
    label: '¿Cómo le dicen sus vecinos?',
    hint: 'Basta con su nombre o un apodo.',
    seenBy: 'Los agricultores de sus grupos ven este nombre. Los compradores, nunca.',
  },
  words: {
    title: 'Sus 12 palabras',
    intro:
      'Copie las 12 en un papel, en orden y en inglés, tal como están. Las necesitará si pierde este teléfono.',
    secret: 'No se las muestre a nadie. Quien las tenga puede hacerse pasar por usted.',
    written: 'Ya las anoté',
  },
  confirm: {
    title: 'Revise 3 palabras',
    intro: 'Mire su papel y escriba estas tres palabras.',
    word: 'Palabra {{number}}',
    wrong: 'Esta no es la palabra {{number}}. Mire su papel otra vez.',
    showAgain: 'Ver las palabras otra vez',
  },
  restore: {
    title: 'Recuperar mi cuenta',
    intro: 'Escriba las 12 palabras de su papel, en orden.',
    count: 'Lleva {{typed}} de 12',
    submit: 'Recuperar',
    found: 'Hola de nuevo, {{alias}}',
  },
} as const;
