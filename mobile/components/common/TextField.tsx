import { use, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colours, fonts, sizes, textSizes } from '@/constants/theme';
import { IconButton } from './IconButton';
import { fieldBoxStyle, Labelled, type LabelProps } from './Labelled';
import { TypingListener } from './overlays/sheets';

export type TextFieldProps = LabelProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hideLabel,
  error,
  style,
  secureTextEntry,
  onChangeText,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const onTyping = use(TypingListener);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} error={error} style={style}>
      <View style={fieldBoxStyle}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.secondaryText}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline]}
          onChangeText={(text) => {
            onTyping();
            onChangeText?.(text);
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-outline' : 'eye-off-outline'}
            label={t(revealed ? 'common.conceal' : 'common.reveal')}
            tone="secondaryText"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: sizes.gap,
    borderRadius: sizes.radius,
    color: colours.text,
    fontFamily: fonts.regular,
    fontSize: textSizes.body,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: sizes.gap,
    textAlignVertical: 'top',
  },
});
