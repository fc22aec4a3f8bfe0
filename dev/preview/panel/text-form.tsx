import type { ReactNode } from 'react';

interface TextFormProps {
  label: string;
  placeholder: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function TextForm({ label, placeholder, submitLabel, onSubmit }: TextFormProps): ReactNode {
  return (
    <form action={(formData) => onSubmit(String(formData.get('text')))}>
      <input name="text" aria-label={label} placeholder={placeholder} autoComplete="off" />
      <button>{submitLabel}</button>
    </form>
  );
}
