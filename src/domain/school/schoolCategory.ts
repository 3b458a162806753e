import { getDefaultCategoryId } from '../settings/defaultCategories';

/** Exams take this category's colour, and hiding it in the drawer hides them and the classes. */
export const SCHOOL_CATEGORY_ID = getDefaultCategoryId('event', 'school');
