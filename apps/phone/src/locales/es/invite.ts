export const invite = {
  title: 'Invitar',
  code: 'Los agricultores se unen con este código',
  qr: 'Un código cuadrado que se lee con la cámara del teléfono para unirse a este grupo',
  farmers: 'Invitar agricultores',
  farmerMessage:
    'Vendamos juntos nuestra cosecha de {{crop}}. Únase con el código {{code}} antes del {{when}}.\n{{link}}',
  buyer: 'Enviar a un comprador',
  buyerNote: 'El código es solo para agricultores. El comprador recibe solo el enlace para ofertar.',
  buyerMessage:
    'Vendemos {{crop}} en un solo lote. Las ofertas cierran el {{when}}. Vea el lote y haga su oferta aquí:\n{{link}}',
  copy: 'Copiar código y enlace para compradores',
  copied: 'Se copiaron el código y el enlace para compradores',
  copyMessage: '{{crop}}\nCódigo para agricultores: {{code}}\nEnlace para compradores: {{link}}',
  findBuyers: 'Es hora de buscar compradores',
  over: 'Ya no se puede invitar',
  closed: 'Este grupo ya no recibe más agricultores.',
  noCodeTitle: 'Aún no hay código',
  noCodeText: 'El código saldrá aquí cuando este teléfono se conecte con el grupo.',
} as const;
