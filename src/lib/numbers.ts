import { i18n } from './i18n';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([\s.,]\d{3})+)$/;

/** Parses an unsigned number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
    return DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** Parses an unsigned integer with optional thousands separators. Returns NaN for any other text. */
export function parseInteger(text: string): number {
    return INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

export function formatNumber(value: number): string {
    return i18n.t('log.number', { value });
}
