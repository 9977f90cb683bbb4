import { useIsRightToLeft } from '@dorobar/shared/i18n';

/** Hebrew, Arabic and their neighboring scripts, with their presentation forms. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The direction of the first letter of text, or the interface's when it has none. */
export function useTextDirection(text: string) {
  const isInterfaceRightToLeft = useIsRightToLeft();
  const firstLetter = /\p{Letter}/u.exec(text)?.[0];
  const isRightToLeft = firstLetter
    ? RIGHT_TO_LEFT_CHARACTER.test(firstLetter)
    : isInterfaceRightToLeft;
  return {
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
    /** For Text, which aligns relative to the interface. */
    align: isRightToLeft === isInterfaceRightToLeft ? 'start' : 'end',
    /** For TextInput, which takes a physical side. */
    textAlign: isRightToLeft ? 'right' : 'left',
  } as const;
}
