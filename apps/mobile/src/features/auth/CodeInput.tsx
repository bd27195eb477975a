import { SIGN_IN_CODE_LENGTH } from '@save-search/contract';
import { foldCaseAndAccents } from '@save-search/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareTextInput, CodeCells } from '../../ui';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** "Code: 123 456" and an Arabic keypad's "١٢٣٤٥٦" both give "123456". */
function extractCode(text: string): string {
  return foldCaseAndAccents(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** One transparent input covers the cells, so that paste, autofill and screen readers treat the code as a whole. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <CodeCells
        code={code}
        cellCount={SIGN_IN_CODE_LENGTH}
        focusedIndex={isFocused ? code.length : undefined}
        isInvalid={isInvalid}
      />
      <BareTextInput
        aria-label={t('onboarding.checkEmail.code')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

// iOS delivers no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({ input: { color: 'transparent', opacity: 0.02 } });
