import { useController, type Control, type FieldPathByValue } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/ui/form-field";
import { continueNumbering } from "@/lib/practice/steps";

interface StepsFieldProps<Values extends { steps: string }> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint: string;
}

export function StepsField<Values extends { steps: string }>(props: StepsFieldProps<Values>) {
  const { t } = useTranslation("practice");
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <FormField
      {...props}
      multiline
      label={t("fields.steps")}
      placeholder={t("stepsPlaceholder")}
      onChangeText={(text) => field.onChange(continueNumbering(field.value, text))}
    />
  );
}
