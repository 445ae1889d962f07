import { clsx } from 'clsx';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { EyeIcon, EyeSlashIcon, MagnifyingGlassIcon, XIcon } from '@/lib/theme/icons';
import { usePalette } from '@/lib/theme/use-palette';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface BoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactElement;
  after?: ReactElement | false;
}

function InputBox({ invalid, before, after, onBlur, ...props }: BoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const resting = invalid ? 'border-danger' : 'border-line';
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-xl border-[1.5px] bg-card',
        before && 'pl-3.5',
        focused ? 'border-accent' : resting,
      )}
    >
      {before}
      <TextInput
        {...props}
        placeholderTextColor={palette.quiet}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 rounded-xl px-3.5 py-3 font-regular text-[16px] text-ink web:outline-none web:placeholder-shown:text-quiet',
          props.multiline ? 'min-h-24' : 'min-h-12',
        )}
      />
      {after}
    </View>
  );
}

interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, secureTextEntry, ...props }: FieldProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <InputBox
        {...props}
        {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note && noteId }}
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        after={
          secureTextEntry && (
            <Button
              kind="plain"
              iconOnly
              icon={revealed ? EyeSlashIcon : EyeIcon}
              label={revealed ? 'Hide what is typed' : 'Show what is typed'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
      {note ? (
        <Text
          id={noteId}
          variant="caption"
          tone={error ? 'danger' : 'quiet'}
          aria-live={error ? 'polite' : 'off'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A `Field` whose value and error come from react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Omit<FieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Glyph icon={MagnifyingGlassIcon} />}
      after={
        value !== '' && (
          <Button kind="plain" iconOnly icon={XIcon} label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
