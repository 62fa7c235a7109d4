export const onboarding = {
  language: 'Language',
  step: 'Step {{step}} of {{steps}}',
  welcome: {
    title: 'Welcome',
    headline: 'Sell together',
    pool: 'Put your sacks into one lot.',
    bid: 'Buyers bid. Farmers choose.',
    share: 'See your exact share.',
    spoken:
      'Sell together with your neighbours. Put your sacks into one lot. Buyers bid, and the farmers choose. Then you see your exact share. Press the green button to start.',
    start: 'Start as a new farmer',
    restore: 'I have my 12 words',
  },
  name: {
    title: 'Your name',
    label: 'What do your neighbours call you?',
    hint: 'A first name or a nickname is enough.',
    seenBy: 'Farmers in your pools see this name. Buyers never do.',
  },
  words: {
    title: 'Your 12 words',
    intro: 'Write all 12 on paper, in order. You need them if you lose this phone.',
    secret: 'Show them to nobody. Whoever has them can act as you.',
    written: 'I have written them down',
  },
  confirm: {
    title: 'Check 3 words',
    intro: 'Look at your paper and type these three words.',
    word: 'Word {{number}}',
    wrong: 'This is not word {{number}}. Look at your paper again.',
    showAgain: 'Show the words again',
  },
  restore: {
    title: 'Restore',
    intro: 'Type the 12 words from your paper, in order.',
    count: '{{typed}} of 12 typed',
    submit: 'Restore',
    found: 'Welcome back, {{alias}}',
  },
} as const;
