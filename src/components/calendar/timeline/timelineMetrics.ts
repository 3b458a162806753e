import { MINUTES_PER_HOUR } from '@/constants/time';

export const POINTS_PER_HOUR = 56;
export const POINTS_PER_MINUTE = POINTS_PER_HOUR / MINUTES_PER_HOUR;
export const HOUR_LABEL_WIDTH = 44;
