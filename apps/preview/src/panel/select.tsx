import type { ReactNode } from 'react';

interface Props<T extends string> {
  label: string;
  value: T;
  /** Each value's label. */
  options: Record<T, string>;
  onChange(value: T): void;
}

export function Select<T extends string>({ label, value, options, onChange }: Props<T>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as T)}>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
