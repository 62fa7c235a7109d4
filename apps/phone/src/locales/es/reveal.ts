export const reveal = {
  action: 'Abrir mi aporte',
  notOpen: 'Los aportes se abren cuando termina la etapa de sellar.',
  ready:
    'Al abrirlo, los demás agricultores ven cuántos kilos puso. El grupo revisa que sea lo mismo que usted selló.',
  status: {
    revealed: 'El grupo revisó su aporte y coincide con lo que usted selló.',
    rejected:
      'Su aporte no coincidió con lo que selló, así que su cosecha no entra en esta venta. No hay multa ni castigo.',
    unrevealed:
      'Su aporte no se abrió a tiempo, así que su cosecha no entra en esta venta. No hay multa ni castigo.',
    withdrawn: 'Su aporte se retiró, así que su cosecha no entra en esta venta. No hay multa ni castigo.',
  },
  restoring: {
    text: 'Este teléfono no tiene el peso que usted selló, así que lo busca kilo por kilo.',
    progress: 'Ya probó hasta {{kg}}',
    quantity: '¿Recuerda el peso?',
    hint: 'Escríbalo para no esperar. Si se equivoca, no pasa nada.',
    action: 'Probar este peso',
    wrong: 'Ese no es el peso que usted selló.',
  },
} as const;
