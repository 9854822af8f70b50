import * as v from 'valibot';

import { parseAmountInput, type AmountInput } from '@/domain/amounts/amountInput';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { parseQuantity } from '@/domain/quantityInput';
import { parseSodiumInput } from '@/domain/sodiumInput';
import { parseLabel, parseName, parseNote, parseServingText } from '@/domain/textInput';

type ParseResult<Valid> = (Valid & { isValid: true }) | { isValid: false; message: string };

/** Adapts a domain parser to a schema whose issue is the parser's message. */
export function createFieldSchema<Input, Valid, Output>(
  parse: (input: Input) => ParseResult<Valid>,
  selectOutput: (result: Valid) => Output,
) {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parse(dataset.value as Input);
      if (result.isValid) return selectOutput(result);
      addIssue({ message: result.message });
      return NEVER;
    }),
  );
}

const selectText = ({ text }: { text: string }) => text;
export const selectSodiumMg = ({ sodiumMg }: { sodiumMg: number }) => sodiumMg;

export const nameFieldSchema = createFieldSchema(parseName, selectText);
export const optionalNameFieldSchema = createFieldSchema(parseLabel, selectText);
export const noteFieldSchema = createFieldSchema(parseNote, selectText);
export const servingTextFieldSchema = createFieldSchema(parseServingText, selectText);
export const sodiumFieldSchema = createFieldSchema(parseSodiumInput, selectSodiumMg);
export const quantityFieldSchema = createFieldSchema(parseQuantity, ({ quantity }) => quantity);

export const optionalQuantityFieldSchema = v.lazy((text) =>
  String(text).trim() === '' ? createConstantSchema(undefined) : quantityFieldSchema,
);

export function createAmountFieldSchema(forms: FoodForms) {
  return createFieldSchema(
    (input: AmountInput) => parseAmountInput(forms, input),
    ({ draft }) => draft,
  );
}

export const entryTimeFieldSchema = v.partial(v.object({ date: v.string(), time: v.string() }));

/** For a field that the form currently hides. */
export function createConstantSchema<Output>(output: Output) {
  return v.pipe(
    v.unknown(),
    v.transform(() => output),
  );
}
