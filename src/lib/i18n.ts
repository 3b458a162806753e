import { createInstance } from 'i18next';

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
