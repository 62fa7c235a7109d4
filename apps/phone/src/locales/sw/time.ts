export const time = {
  days_one: 'siku {{count}}',
  days_other: 'siku {{count}}',
  hours_one: 'saa {{count}}',
  hours_other: 'saa {{count}}',
  minutes_one: 'dakika {{count}}',
  minutes_other: 'dakika {{count}}',
  seconds_one: 'sekunde {{count}}',
  seconds_other: 'sekunde {{count}}',
  pair: '{{large}}, {{small}}',
  // "Bado saa 3" could be read as a time of day.
  left: 'Imebaki {{duration}}',
  up: 'Muda umeisha',
  ago: '{{duration}} nyuma',
  justNow: 'punde tu',
} as const;
