import type {ComponentProps} from 'react';
import {Platform} from 'react-native';
import {attachSeparators, joinKoreanWords} from '@/i18n/advice/lineBreaks';
import {AppText} from '../ui/AppText';

/** Text that wraps only between words. Native text has no equivalent of the browser's `keep-all`. */
export function AdviceText({
  children,
  ...textProps
}: ComponentProps<typeof AppText> & {children: string}) {
  const text = attachSeparators(children);
  return (
    <AppText {...textProps}>
      {Platform.OS === 'web' ? text : joinKoreanWords(text)}
    </AppText>
  );
}
