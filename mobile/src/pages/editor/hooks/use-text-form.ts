import type { RecipeContent } from '@tamarindo/core';
import { useState } from 'react';
import { z } from 'zod';

export interface HandEditProps {
  content: RecipeContent;
  onCancel: () => void;
  onSubmit: (content: RecipeContent) => void;
}

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface TextForm<Name extends string, Values> {
  isChanged: boolean;
  getFieldProps: (name: Name) => FieldProps;
  /** Calls `onValid` with the parsed values, or starts showing each field's error. */
  submit: (onValid: (values: Values) => void) => void;
}

export function useTextForm<Name extends string, Values extends Record<Name, unknown>>(
  schema: z.ZodType<Values>,
  initialTexts: Record<Name, string>,
): TextForm<Name, Values> {
  const [texts, setTexts] = useState(initialTexts);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(texts);
  const errors = isSubmitted && result.error ? z.flattenError(result.error).fieldErrors : null;

  return {
    isChanged: (Object.keys(texts) as Name[]).some((name) => texts[name] !== initialTexts[name]),
    getFieldProps: (name) => ({
      value: texts[name],
      error: errors?.[name]?.[0],
      onChangeText: (text) => setTexts((currentTexts) => ({ ...currentTexts, [name]: text })),
    }),
    submit(onValid) {
      setIsSubmitted(true);
      if (result.success) onValid(result.data);
    },
  };
}
