/** Building a formatter costs far more than using one, most of all on Android. */
function cached<Options, Format>(
  build: (locale: string, options: Options) => Format,
): (language: string, options: Options) => Format {
  const formats = new Map<string, Format>();
  return (language, options) => {
    const key = language + JSON.stringify(options);
    let format = formats.get(key);
    // The default digits of Arabic vary with the age of the phone, and neighbours compare screens.
    if (!format) formats.set(key, (format = build(`${language}-u-nu-latn`, options)));
    return format;
  };
}

export const numberFormat = cached(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const dateFormat = cached(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);
