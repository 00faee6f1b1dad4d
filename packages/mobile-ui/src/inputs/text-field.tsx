import { SPACING, TYPE_SCALE } from '@foyer/design-tokens';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { useMaxFontScale } from '../theme/font-scale';
import { FONT_FAMILIES } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { Field, type FieldText } from './field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends TextInputProps, FieldText {
  label: string;
  /** Shows "length / counterLimit". Unlike `maxLength`, it never truncates pasted text. */
  counterLimit?: number;
  /** Keeps `label` for screen readers only, as in a search box or a comment composer. */
  isLabelHidden?: boolean;
  /** Shown inside the input, before its text. */
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  counterLimit,
  isLabelHidden,
  icon,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const counter = counterLimit ? `${inputProps.value?.length ?? 0} / ${counterLimit}` : undefined;
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} counter={counter}>
      <View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            styles.text,
            inputProps.multiline && styles.multiline,
            icon && styles.textAfterIcon,
            isFocused && inputStyles.focused,
            Boolean(error) && inputStyles.invalid,
            style,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textMuted" />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: iOS misaligns a single-line TextInput that has one.
  text: {
    color: colors.text,
    fontFamily: FONT_FAMILIES[TYPE_SCALE.body.fontWeight],
    fontSize: TYPE_SCALE.body.fontSize,
  },
  textAfterIcon: { paddingLeft: SPACING.xxxl },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  multiline: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
}));
