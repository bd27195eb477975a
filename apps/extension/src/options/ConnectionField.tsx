import type { VNode } from 'preact';

interface ConnectionFieldProps {
  label: string;
  placeholder: string;
  value: string;
  inputmode?: 'url';
  autocomplete?: 'off';
  onValueChange: (value: string) => void;
}

/** An address or token is left-to-right in every language. */
export function ConnectionField({ label, onValueChange, ...inputProps }: ConnectionFieldProps): VNode {
  return (
    <label>
      <span>{label}</span>
      <input
        {...inputProps}
        class="field"
        dir="ltr"
        spellcheck={false}
        required
        onInput={(event) => onValueChange(event.currentTarget.value)}
      />
    </label>
  );
}
