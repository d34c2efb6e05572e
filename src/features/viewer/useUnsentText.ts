import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentText, unsentTextChanged, type UnsentTextKey } from '@/store/unsentTextsSlice';

/** Like `useState` for a text field, but the text is still there when its sheet opens again. */
export function useUnsentText(key: UnsentTextKey): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const unsentText = useAppSelector((state) => selectUnsentText(state, key));

  return [unsentText, (text) => dispatch(unsentTextChanged({ ...key, text }))];
}
