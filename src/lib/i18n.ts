import { createInstance, type ParseKeys } from 'i18next';
import memoize from 'lodash/memoize';

import { en } from '@/locales/en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

/** Components translate with `useTranslation`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Translations render as React text nodes, which need no HTML escaping.
    interpolation: { escapeValue: false }
});

/** A cached `i18n.t`, for labels that a grid repeats in every cell. */
export const translateCached = memoize(
    (key: ParseKeys, count?: number): string => i18n.t(key, { count }),
    (key, count) => `${key} ${count}`
);
