export const reminders = {
  switch: 'Arifa',
  switchNote: 'Hatua ikianza, na kabla muda wako haujaisha.',
  channel: 'Hatua na vikumbusho',
  denied: 'Simu hii hairuhusu arifa za programu. Ziruhusu kwenye mipangilio yake, kisha urudi.',
  openSettings: 'Fungua mipangilio',
  title: '{{crop}}: imebaki {{duration}}',
  owed: {
    seal: 'Funga ingizo lako ili uwe kwenye mauzo.',
    reveal: 'Fungua programu ili ingizo lako lifunguliwe kwa wakati.',
    grade: 'Kagua magunia ya majirani zako.',
    vote: 'Angalia bei na upige kura.',
    record: 'Andika uzito uliofikisha.',
    confirm: 'Jirani anasubiri uthibitishe kilo zake.',
    unsent: 'Kazi yako bado haijatumwa. Tafuta mtandao, ufungue programu.',
  },
} as const;
