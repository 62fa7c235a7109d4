export const push = {
  reveal: 'It is time to open your entry. Open the app now to stay in the sale.',
  grading: "Grading has started. Look at your neighbours' sacks and score them.",
  bidding: 'Buyers can now bid. Look at the bids and vote.',
  delivery: 'A bid was accepted. Deliver your crop and record its weight.',
  confirm: 'Some weights are not confirmed yet. Confirm the ones that you saw.',
  settled: 'The sale is finished. See your share.',
  cancelled: 'This pool was cancelled. Open it to see why.',
} as const;
