import type * as ExpoLocalization from 'expo-localization';

/** The tag for `Intl`: the phone's language, and its 24-hour switch, which is set apart from it. */
export function phoneLocale(
  Localization: Pick<typeof ExpoLocalization, 'getCalendars' | 'getLocales'>,
): string {
  const [{ languageTag }] = Localization.getLocales();
  const [{ uses24hourClock }] = Localization.getCalendars();
  if (uses24hourClock === null || languageTag.includes('-hc-')) return languageTag;
  const extended = languageTag.includes('-u-') ? languageTag : `${languageTag}-u`;
  return `${extended}-hc-${uses24hourClock ? 'h23' : 'h12'}`;
}
