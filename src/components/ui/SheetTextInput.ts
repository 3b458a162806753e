// A sheet rises above the keyboard only for inputs that report their focus to it.
export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
