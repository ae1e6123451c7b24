import type { Control, FieldPathByValue } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/ui/form-field";

interface ResultFieldProps<Values extends { expected: string }> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string> & ("expected" | "actual");
}

/** The expected or the actual result. */
export function ResultField<Values extends { expected: string }>(props: ResultFieldProps<Values>) {
  const { t } = useTranslation("practice");
  const name: "expected" | "actual" = props.name;
  return (
    <FormField
      {...props}
      multiline
      label={t(`fields.${name}`)}
      placeholder={t(`reportForm.${name}Placeholder`)}
    />
  );
}
