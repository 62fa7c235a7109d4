/** The keys of every language are those of the English files. */
export interface Catalogue {
  pages: typeof import('./locales/en/common.json') & PageTexts;
  push: typeof import('./locales/en/push.json');
}

/** A new file needs a line here. */
type PageTexts = {
  cancelled: typeof import('./locales/en/cancelled.json');
  closed: typeof import('./locales/en/closed.json');
  deletion: typeof import('./locales/en/deletion.json');
  faults: typeof import('./locales/en/faults.json');
  find: typeof import('./locales/en/find.json');
  forget: typeof import('./locales/en/forget.json');
  form: typeof import('./locales/en/form.json');
  grades: typeof import('./locales/en/grades.json');
  home: typeof import('./locales/en/home.json');
  join: typeof import('./locales/en/join.json');
  lot: typeof import('./locales/en/lot.json');
  photos: typeof import('./locales/en/photos.json');
  privacy: typeof import('./locales/en/privacy.json');
  receipt: typeof import('./locales/en/receipt.json');
  review: typeof import('./locales/en/review.json');
  terms: typeof import('./locales/en/terms.json');
  trouble: typeof import('./locales/en/trouble.json');
  waiting: typeof import('./locales/en/waiting.json');
  withdraw: typeof import('./locales/en/withdraw.json');
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
